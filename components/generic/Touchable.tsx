import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {MIN_TARGET_SIZE} from '../../stylesheets';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum target size, and pressed and disabled states. */
export function Touchable({style, ...props}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
