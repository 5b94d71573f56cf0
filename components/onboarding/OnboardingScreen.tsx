import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {layout, useColors} from '../../stylesheets';
import {RestoreButton} from '../backup/RestoreButton';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {FailureNotice} from '../generic/FailureNotice';
import {Logo, OPEN_CLAPPER_DEGREES, Wordmark} from '../generic/Logo';
import {Page} from '../generic/Page';
import {ScreenFrame} from '../generic/ScreenFrame';
import {useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {useIsCompact} from '../generic/useLayoutSize';
import {ProjectFields, useProjectInput} from '../projects/ProjectFields';

function ClappingLogo(): ReactNode {
  const degrees = useSharedValue(OPEN_CLAPPER_DEGREES);
  useEffect(() => {
    const openWide = withTiming(2 * OPEN_CLAPPER_DEGREES, {duration: 400});
    const snapShut = withTiming(0, {duration: 110, easing: Easing.in(Easing.quad)});
    degrees.set(withDelay(300, withSequence(openWide, snapShut)));
  }, [degrees]);
  const clapperStyle = useAnimatedStyle(() => ({transform: [{rotate: `${degrees.get()}deg`}]}));
  return <Logo size={useIsCompact() ? 64 : 128} clapperStyle={clapperStyle} />;
}

export function OnboardingScreen(): ReactNode {
  const {t} = useTranslation();
  const {projects} = useServices();
  const [input, setInput] = useProjectInput();
  const action = useAction();
  const footer = (
    <>
      <FailureNotice action={action} hasRetry={false} />
      <Button
        variant="inverse"
        size="large"
        label={t('projects.create')}
        isBusy={action.isPending}
        onPress={() => action.runTask(() => projects.createProject(input))}
      />
      <RestoreButton variant="plainInverse" />
    </>
  );
  return (
    <ScreenFrame backgroundColor={useColors().navigationBar}>
      <Page footer={footer}>
        <View style={[layout.centered, styles.brand]}>
          <ClappingLogo />
          <Wordmark fontSize={useIsCompact() ? 30 : 42} />
          <AppText variant="label" color="onNavigationBar" style={layout.centeredText}>
            {t('projects.tagline')}
          </AppText>
          <AppText variant="detail" color="onNavigationBar" style={layout.centeredText}>
            {t('projects.privacyNote')}
          </AppText>
        </View>
        <ProjectFields isInverse input={input} action={action} onChange={setInput} />
      </Page>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({brand: {flexGrow: 1, gap: 8}});
