import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CORNER_RADIUS, createThemedStyles, layout} from '../../stylesheets';
import {PhoneClockButton} from '../clock/PhoneClockButton';
import {RejamNotice} from '../clock/RejamNotice';
import {AppText} from '../generic/AppText';
import {Field} from '../generic/Field';
import {Icon} from '../generic/Icon';
import {useRootNavigation} from '../generic/navigation';
import {Page} from '../generic/Page';
import {useServices} from '../generic/services';
import {Touchable} from '../generic/Touchable';
import {DriftReport} from './DriftReport';
import {JamButton} from './JamButton';
import {getRejamRoute, JAM_METHODS} from './jamMethods';
import {ManualOffsetForm} from './ManualOffsetForm';
import {UserBitsField} from './UserBitsField';

export function SyncToolsScreen(): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const footer = (
    <JamButton
      label={t('sync.rejam')}
      onPress={() => navigation.navigate(getRejamRoute(clock.store.getState().sync))}
    />
  );
  return (
    <Page title={t('sync.title')} footer={footer}>
      <RejamNotice />
      <DriftReport />
      <Field label={t('sync.methods.title')}>
        <View style={layout.columns}>
          {JAM_METHODS.map(({source, route, icon}) => (
            <Touchable
              key={source}
              onPress={() => navigation.navigate(route)}
              style={styles.method}>
              <Icon source={icon} />
              <AppText
                variant="detailLabel"
                maxFontSizeMultiplier={1.4}
                style={layout.centeredText}>
                {t(`sync.methods.${source}`)}
              </AppText>
            </Touchable>
          ))}
        </View>
      </Field>
      <ManualOffsetForm />
      <UserBitsField />
      <View style={[layout.stack, styles.reset]}>
        <PhoneClockButton />
      </View>
    </Page>
  );
}

const useStyles = createThemedStyles(colors => ({
  method: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  reset: {marginTop: 'auto'},
}));
