import type {ReactNode} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {type ColorName, CORNER_RADIUS, layout, useColors} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon, type IconSource} from './Icon';
import {ProPill} from './Pill';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {fill: 'accent', text: 'onAccent', icon: 'onAccent'},
  secondary: {fill: 'surface', text: 'text', icon: 'accent'},
  plain: {fill: null, text: 'accent', icon: 'accent'},
  success: {fill: 'success', text: 'onAccent', icon: 'onAccent'},
  destructive: {fill: 'error', text: 'onAccent', icon: 'onAccent'},
  secondaryDestructive: {fill: 'surface', text: 'error', icon: 'error'},
  // For the navigation bar colour.
  inverse: {fill: 'onNavigationBar', text: 'navigationBar', icon: 'navigationBar'},
  plainInverse: {fill: null, text: 'onNavigationBar', icon: 'onNavigationBar'},
} satisfies Record<string, {fill: ColorName | null; text: ColorName; icon: ColorName}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  onPressIn?(): void;
  variant?: keyof typeof VARIANTS;
  /** `large` is a screen's main action; `huge` is for actions that are tapped without looking. */
  size?: 'regular' | 'large' | 'huge';
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  hasProPill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  onPressIn,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isBusy,
  hasProPill,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const palette = VARIANTS[variant];
  const isHuge = size === 'huge';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={[
        styles.button,
        size !== 'regular' && styles[size],
        palette.fill && {backgroundColor: colors[palette.fill]},
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[palette.icon]} />
      ) : (
        icon && <Icon source={icon} color={palette.icon} size={isHuge ? 36 : 24} />
      )}
      <AppText
        variant="label"
        color={palette.text}
        maxFontSizeMultiplier={isHuge ? 1.2 : 1.5}
        style={[layout.shrink, layout.centeredText, isHuge ? styles.hugeLabel : styles.label]}>
        {label}
      </AppText>
      {hasProPill && (
        <View style={styles.proPill}>
          <ProPill />
        </View>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled' | 'style'> {
  icon: IconSource;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  color,
  onPress,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.centered, style]}>
      <Icon source={icon} color={color} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS,
  },
  large: {minHeight: 64},
  huge: {minHeight: 100},
  label: {fontSize: 17},
  hugeLabel: {fontSize: 30, fontWeight: '800'},
  proPill: {position: 'absolute', top: -5, right: 5},
});
