import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {type ColorName, typography, useColors} from '../../stylesheets';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactNode {
  return <Text {...props} style={[typography[variant], {color: useColors()[color]}, style]} />;
}

export function Heading({children}: {children: string}): ReactNode {
  return (
    <AppText role="heading" variant="heading" color="accent" maxFontSizeMultiplier={1.5}>
      {children}
    </AppText>
  );
}

export function Hint(props: TextProps): ReactNode {
  return <AppText variant="detail" color="secondaryText" {...props} />;
}
