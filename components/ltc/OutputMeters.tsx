import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {useServices} from '../generic/services';
import {LevelMeter} from './LevelMeter';

const REFRESH_INTERVAL_MS = 100;

export function OutputMeters(): ReactNode {
  const {t} = useTranslation();
  const {ltcOutput} = useServices();
  const [leftDb, setLeftDb] = useState(-Infinity);
  const [rightDb, setRightDb] = useState(-Infinity);
  useEffect(() => {
    const timer = setInterval(() => {
      const {left, right} = ltcOutput.measurePeaks();
      setLeftDb(Math.round(20 * Math.log10(left)));
      setRightDb(Math.round(20 * Math.log10(right)));
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [ltcOutput]);
  return (
    <View style={layout.stack}>
      <LevelMeter label={t('ltc.meter.left')} levelDb={leftDb} />
      <LevelMeter label={t('ltc.meter.right')} levelDb={rightDb} />
    </View>
  );
}
