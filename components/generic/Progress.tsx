import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {createThemedStyles, layout, useColors} from '../../stylesheets';

export function Spinner(): ReactNode {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().accent}
      style={layout.grow}
    />
  );
}

export function ProgressBar({label, fraction}: {label: string; fraction: number}): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.surface},
  bar: {flex: 1, backgroundColor: colors.accent},
}));
