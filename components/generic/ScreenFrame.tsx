import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, useColors} from '../../stylesheets';

interface ScreenFrameProps {
  header?: ReactNode;
  /** True above the tab bar, which covers the bottom inset itself. */
  hasTabBar?: boolean;
  backgroundColor?: string;
  children: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. It must start at the top of the window. */
export function ScreenFrame({
  header,
  hasTabBar,
  backgroundColor,
  children,
}: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, {backgroundColor: backgroundColor ?? colors.background}]}>
      {header}
      <View style={[layout.fill, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}
