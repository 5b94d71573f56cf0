import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Button} from '../generic/Button';
import {FailureNotice} from '../generic/FailureNotice';
import {SwitchRow} from '../generic/Rows';
import {useServices} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import {useAction} from '../generic/useAction';
import type {SheetControls} from '../generic/useSheet';

export function SlateOptionsSheet(controls: SheetControls): ReactNode {
  const {t} = useTranslation();
  const {slate, settings} = useServices();
  const options = useStore(slate.store, state => state.options);
  const isDimmed = useStore(settings.store, state => state.isSlateDimmed);
  const action = useAction();
  return (
    <Sheet
      {...controls}
      title={t('slate.options')}
      footer={<Button label={t('common.done')} onPress={controls.onClose} />}>
      <SwitchRow
        label={t('slate.tailSlate')}
        hint={t('slate.tailSlateHint')}
        value={options.isTailSlate}
        onChange={isTailSlate => slate.setOptions({isTailSlate})}
      />
      <SwitchRow
        label={t('slate.mos')}
        hint={t('slate.mosHint')}
        value={options.isMos}
        onChange={isMos => slate.setOptions({isMos})}
      />
      <SwitchRow
        label={t('slate.dim')}
        hint={t('slate.dimHint')}
        value={isDimmed}
        onChange={isSlateDimmed => action.runTask(() => settings.updateSettings({isSlateDimmed}))}
      />
      <FailureNotice action={action} />
    </Sheet>
  );
}
