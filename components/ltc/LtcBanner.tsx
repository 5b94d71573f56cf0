import {useIsFocused, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {Notice} from '../generic/Notice';
import {useProblemNotice} from './useProblemNotice';

/** Reports a paused or failed signal. The LTC screen shows the same notice as its status. */
export function LtcBanner(): ReactNode {
  const notice = useProblemNotice();
  const isFocused = useIsFocused();
  const {name} = useRoute();
  if (!notice || !isFocused || name === 'Ltc') {
    return null;
  }
  return (
    <View style={[layout.contentWidth, styles.banner]}>
      <Notice {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {padding: 4},
});
