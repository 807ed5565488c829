import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { t } from '@/locales';
import { radius, size, space } from '@/theme';
import { useClearance } from '../layout/clearance';
import { useTabBarOffset } from '../layout/insets';

type ShowToast = (text: string, options?: { onUndo?: () => void }) => void;

const READ_MS = 4000;
const UNDO_MS = 8000;

const ToastContext = createContext<ShowToast>(() => undefined);

export const useToast = () => use(ToastContext);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<{ key: number; text: string; onUndo?: () => void } | null>(null);
  const show = useCallback<ShowToast>(
    (text, options) => setToast((last) => ({ key: (last?.key ?? 0) + 1, text, ...options })),
    [],
  );
  // The same height clears the tab bar and a screen's pinned button, unless the screen has both.
  const bottom = Math.max(useTabBarOffset() + size.tabBar, useClearance().footer);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          duration={toast.onUndo ? UNDO_MS : READ_MS}
          action={
            toast.onUndo && {
              label: t('common.undo'),
              onPress: () => toast.onUndo?.(),
              contentStyle: styles.undo,
            }
          }
          onDismiss={() => setToast((shown) => (shown === toast ? null : shown))}
          wrapperStyle={[styles.wrapper, { bottom }]}
          style={styles.toast}
        >
          {toast.text}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: size.column, alignSelf: 'center', paddingBottom: 0 },
  undo: { minHeight: size.touch },
  toast: { marginHorizontal: space.gutter, minHeight: size.control, borderRadius: radius.md },
});
