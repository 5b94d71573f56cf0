import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {type ColorName, useColors} from '../../stylesheets';

/** Import each icon from `lucide-react-native/icons/<name>`, because Metro does not tree-shake. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

export function Icon({source: Source, color = 'accent', size = 24}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Source color={useColors()[color]} size={size} />
    </View>
  );
}
