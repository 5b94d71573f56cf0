import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_OFFLINE_DAYS} from '../../services/billing';
import {layout} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {useRootNavigation} from '../generic/navigation';
import {Page} from '../generic/Page';
import {Section} from '../generic/Rows';

function LegalPage({name}: {name: 'privacy' | 'terms'}): ReactNode {
  const {t} = useTranslation();
  const sections: Record<string, {title: string; text: string}> = t(`billing.${name}.sections`, {
    returnObjects: true,
    days: MAX_OFFLINE_DAYS,
  });
  return (
    <Page title={t(`billing.${name}.title`)}>
      {Object.values(sections).map(({title, text}) => (
        <Section key={title} title={title}>
          <AppText>{text}</AppText>
        </Section>
      ))}
    </Page>
  );
}

export function PrivacyScreen(): ReactNode {
  return <LegalPage name="privacy" />;
}

export function TermsScreen(): ReactNode {
  return <LegalPage name="terms" />;
}

export function LegalLinks(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View style={[layout.wrap, layout.centered]}>
      <Button
        variant="plain"
        label={t('billing.privacy.title')}
        style={layout.shrink}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Button
        variant="plain"
        label={t('billing.terms.title')}
        style={layout.shrink}
        onPress={() => navigation.navigate('Terms')}
      />
    </View>
  );
}
