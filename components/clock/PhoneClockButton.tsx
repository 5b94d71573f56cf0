import Smartphone from 'lucide-react-native/icons/smartphone';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../generic/Button';
import {Confirmation} from '../generic/Confirmation';
import {FailureNotice} from '../generic/FailureNotice';
import {useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {useAction} from '../generic/useAction';

/** Renews the anchor from phone time. It asks first when that ends a jam or an offset, or moves LTC. */
export function PhoneClockButton({onDone}: {onDone?(): void}): ReactNode {
  const {t} = useTranslation();
  const {clock, ltcOutput} = useServices();
  const showToast = useShowToast();
  const action = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetClock(): void {
    setIsConfirming(false);
    void action.runTask(async () => {
      await clock.resetToPhoneClock();
      onDone?.();
      showToast({message: t('clock.source.resetDone')});
    });
  }

  if (isConfirming) {
    return (
      <Confirmation
        question={t('clock.source.resetQuestion')}
        submit={{label: t('clock.source.resetConfirm'), onPress: resetClock}}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <>
      <FailureNotice action={action} />
      <Button
        variant="secondary"
        icon={Smartphone}
        label={t('clock.source.usePhoneClock')}
        onPress={() =>
          clock.store.getState().sync.source !== 'phone' ||
          ltcOutput.store.getState().status !== 'stopped'
            ? setIsConfirming(true)
            : resetClock()
        }
      />
    </>
  );
}
