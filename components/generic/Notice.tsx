import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {CORNER_RADIUS, createThemedStyles, layout, MIN_TARGET_SIZE} from '../../stylesheets';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconSource} from './Icon';

export const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export interface NoticeProps {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconSource;
  action?: {label: string; onPress(): void};
}

/** A status line. Screen readers announce each `message` unless the tone is `info`. */
export function Notice({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = tone === 'info' ? 'secondaryText' : tone;
  useEffect(() => {
    if (tone !== 'info') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);
  return (
    <View style={styles.notice}>
      <View role={tone === 'error' ? 'alert' : 'status'} style={[layout.row, styles.message]}>
        <Icon source={icon} color={color} size={22} />
        <AppText
          variant={tone === 'info' ? 'detail' : 'detailLabel'}
          color={color}
          style={layout.fill}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 210,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
}));
