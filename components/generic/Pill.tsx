import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type ColorName, createThemedStyles, layout} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon, type IconSource} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface PillProps {
  label: string;
  isFilled?: boolean;
  icon?: IconSource;
  color?: ColorName;
}

export function Pill({label, isFilled, icon, color = 'text'}: PillProps): ReactNode {
  const styles = useStyles();
  const contentColor = isFilled ? 'onAccent' : color;
  return (
    <View style={[styles.pill, isFilled && styles.filled]}>
      {icon && <Icon source={icon} color={contentColor} size={16} />}
      <AppText variant="detailLabel" color={contentColor} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

/** A pill centred in a full-size touch target. */
export function PillButton({
  label,
  isFilled,
  icon,
  color,
  ...props
}: PillProps & TouchableProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={useStyles().target}>
      <Pill label={label} isFilled={isFilled} icon={icon} color={color} />
    </Touchable>
  );
}

export function ProPill(): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={useStyles().proPill}>
      <AppText
        variant="caption"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
        style={useStyles().proLabel}>
        {t('common.pro')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {justifyContent: 'center', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 99,
    backgroundColor: colors.surface,
  },
  filled: {backgroundColor: colors.accent},
  proPill: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 99,
    backgroundColor: colors.accent,
  },
  proLabel: {fontWeight: '700'},
}));
