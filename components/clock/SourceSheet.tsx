import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getRateProperties} from '../../services/timecode';
import {Notice} from '../generic/Notice';
import {useFrameRate} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import type {SheetControls} from '../generic/useSheet';
import {PhoneClockButton} from './PhoneClockButton';
import {SourceRows} from './SourceRows';
import {SyncToolsButton} from './SyncToolsButton';

export function SourceSheet(controls: SheetControls): ReactNode {
  const {t} = useTranslation();
  const {denominator, isDropFrame} = getRateProperties(useFrameRate());
  const footer = (
    <>
      <PhoneClockButton onDone={controls.onClose} />
      <SyncToolsButton onPress={controls.onClose} />
    </>
  );
  return (
    <Sheet {...controls} title={t('clock.source.title')} footer={footer}>
      <View>
        <SourceRows />
      </View>
      {denominator !== 1 && !isDropFrame && <Notice message={t('clock.source.pulldownHint')} />}
    </Sheet>
  );
}
