import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {clampValue, LTC_LEVEL_RANGE_DB, settingsSchema} from '../../models';
import {MIC_ATTENUATION_DB} from '../../services/audio';
import type {SettingsService} from '../../services/settings';
import {ChoiceGroup} from '../generic/ChoiceGroup';
import {Field} from '../generic/Field';
import {Stepper, SwitchRow} from '../generic/Rows';
import {useServices} from '../generic/services';
import type {Action} from '../generic/useAction';

export function OutputControls({action}: {action: Action}): ReactNode {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {ltcLevelDb, ltcChannel, isLtcMicLevel} = useStore(settings.store);
  const updateSettings: SettingsService['updateSettings'] = changes =>
    action.runTask(() => settings.updateSettings(changes));

  /** Steps from the latest stored level, so that a tap during a pending write still counts. */
  function stepLevel(stepDb: number): void {
    const {min, max} = LTC_LEVEL_RANGE_DB;
    void updateSettings(latest => ({
      ltcLevelDb: clampValue(latest.ltcLevelDb + stepDb, min, max),
    }));
  }

  return (
    <>
      <Stepper
        label={t('ltc.level')}
        value={ltcLevelDb}
        valueText={t('ltc.levelValue', {level: ltcLevelDb})}
        range={LTC_LEVEL_RANGE_DB}
        onChange={levelDb => stepLevel(levelDb - ltcLevelDb)}
      />
      <Field label={t('ltc.channel')}>
        <ChoiceGroup
          label={t('ltc.channel')}
          options={settingsSchema.shape.ltcChannel.options.map(value => ({
            value,
            label: t(`ltc.channels.${value}`),
          }))}
          value={ltcChannel}
          onChange={channel => updateSettings({ltcChannel: channel})}
        />
      </Field>
      <SwitchRow
        label={t('ltc.micInput')}
        hint={t('ltc.micInputHint', {attenuation: MIC_ATTENUATION_DB})}
        value={isLtcMicLevel}
        onChange={isEnabled => updateSettings({isLtcMicLevel: isEnabled})}
      />
    </>
  );
}
