import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {PRE_ROLL_RANGE_SEC, type Settings} from '../../models';
import {PERMISSION_NAMES} from '../../services/permissions';
import {SyncToolsButton} from '../clock/SyncToolsButton';
import {Hint} from '../generic/AppText';
import {Button} from '../generic/Button';
import {FailureNotice} from '../generic/FailureNotice';
import {Page} from '../generic/Page';
import {Section, Stepper, SwitchRow, ValueRow} from '../generic/Rows';
import {useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {LatencyTrimField} from '../ltc/LatencyTrimField';
import {LegalLinks} from '../paywall/LegalScreens';
import {SubscriptionSection} from '../paywall/SubscriptionSection';
import {FrameRateField} from '../projects/FrameRateField';

function PermissionsSection(): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const statuses = useStore(permissions.store);
  return (
    <Section title={t('settings.permissions')}>
      <View>
        {PERMISSION_NAMES.map(name => (
          <ValueRow key={name} label={t(`settings.permissionNames.${name}`)}>
            {t(`settings.permissionStatuses.${statuses[name]}`)}
          </ValueRow>
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('common.permissions.openSettings')}
        onPress={permissions.openSettings}
      />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {defaultFps, defaultDropFrame, preRollSec} = useStore(settings.store);
  const action = useAction();

  function updateSettings(changes: Partial<Settings>): void {
    void action.runTask(() => settings.updateSettings(changes));
  }

  return (
    <Page
      title={t('common.tabs.Settings')}
      footer={action.failure && <FailureNotice action={action} />}>
      <Section title={t('settings.newProjects')}>
        <FrameRateField
          label={t('settings.defaultFrameRate')}
          value={defaultFps}
          onChange={fps => updateSettings({defaultFps: fps})}
        />
        <SwitchRow
          label={t('common.dropFrame')}
          hint={t('settings.dropFrameHint')}
          value={defaultDropFrame}
          onChange={dropFrame => updateSettings({defaultDropFrame: dropFrame})}
        />
      </Section>
      <Section title={t('common.timecode')}>
        <SyncToolsButton />
      </Section>
      <Section title={t('settings.voiceNotes')}>
        <Stepper
          label={t('settings.preRoll')}
          value={preRollSec}
          valueText={t('settings.seconds', {seconds: preRollSec})}
          range={PRE_ROLL_RANGE_SEC}
          onChange={seconds => updateSettings({preRollSec: seconds})}
        />
        <Hint>{t('settings.preRollHint')}</Hint>
      </Section>
      <SubscriptionSection />
      <Section title={t('clock.actions.ltc')}>
        <LatencyTrimField />
      </Section>
      <PermissionsSection />
      <Section title={t('settings.data')}>
        <Hint>{t('settings.dataHint')}</Hint>
        <LegalLinks />
      </Section>
    </Page>
  );
}
