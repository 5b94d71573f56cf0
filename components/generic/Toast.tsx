import {createContext, type ReactNode, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CORNER_RADIUS, layout, PAGE_PADDING, useColors} from '../../stylesheets';
import {AppText} from './AppText';
import {HEADER_HEIGHT} from './Header';
import {Icon} from './Icon';
import {TONE_ICONS} from './Notice';

interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'warning' | 'error';
}

type ShowToast = (toast: Toast | null) => void;

const SUCCESS_TIMEOUT_MS = 3000;
const WARNING_TIMEOUT_MS = 8000;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Returns a function that shows a short message under the header. Null hides it. */
export function useShowToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const tone = toast?.tone ?? 'success';
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        () => setToast(null),
        tone === 'success' ? SUCCESS_TIMEOUT_MS : WARNING_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, tone]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[layout.contentWidth, styles.area, {top: insets.top + HEADER_HEIGHT}]}>
          <View role="status" style={[layout.row, styles.toast, {backgroundColor: colors[tone]}]}>
            <Icon source={TONE_ICONS[tone]} color="onAccent" size={20} />
            <AppText
              variant="detailLabel"
              color="onAccent"
              maxFontSizeMultiplier={1.4}
              style={layout.shrink}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    pointerEvents: 'none',
  },
  toast: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
    pointerEvents: 'none',
  },
});
