import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';
import { TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { Notice } from './Notice';

export const ShowsToastsContext = createContext(false);

type Props = {
  isCentered?: boolean;
  /** The title of the screen. */
  children?: ReactNode;
};

/** Shows the toast instead of a header's title, where it covers no control. */
export function ToastArea({ isCentered = false, children }: Props): ReactElement {
  const { toasts } = useApp();
  const isFocused = useIsFocused();
  const showsToasts = use(ShowsToastsContext);
  const toast = useStore(toasts, (state) => (isFocused && showsToasts ? state.toast : null));

  function handlePress(): void {
    toasts.dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View style={styles.area}>
      <View style={toast && styles.hidden}>{children}</View>
      {toast && (
        <View style={[styles.toast, isCentered && styles.centered]}>
          <Notice
            variant="toast"
            message={toast.message}
            actions={toast.action ? [{ label: toast.action.label, onPress: handlePress }] : []}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  hidden: { position: 'absolute', width: '100%', opacity: 0 },
  // A third line of text fits in the header's padding, and only a fourth makes the header grow.
  toast: { alignItems: 'flex-start', marginVertical: -6, pointerEvents: 'box-none' },
  centered: { alignItems: 'center' },
});
