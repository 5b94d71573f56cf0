import {createContext, type ReactNode, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../stylesheets';
import {Notice, type NoticeProps} from './Notice';

type Toast = Pick<NoticeProps, 'message' | 'tone'>;

const SUCCESS_TIMEOUT_MS = 3000;
const WARNING_TIMEOUT_MS = 8000;

const ToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

/** Returns a function that shows a short message over the header. `tone` defaults to `success`; null hides it. */
export function useShowToast(): (toast: Toast | null) => void {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const tone = toast?.tone ?? 'success';
  useEffect(() => {
    const timer = setTimeout(
      () => setToast(null),
      tone === 'success' ? SUCCESS_TIMEOUT_MS : WARNING_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, tone]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[layout.contentWidth, styles.toast, {top: insets.top}]}>
          <Notice message={toast.message} tone={tone} />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {position: 'absolute', padding: 4, pointerEvents: 'none'},
});
