import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

type Props = Pick<ViewProps, 'children' | 'style'>;

/**
 * Gives `SafeAreaView` the insets of the modal, whose top inset is 0 on iOS. `useSafeAreaInsets`
 * keeps those of the window, because a bottom sheet covers the window and not only the modal.
 */
export function ModalSafeAreaProvider({ style, children }: Props): ReactElement {
  const windowInsets = useSafeAreaInsets();

  return (
    <SafeAreaProvider style={style}>
      <SafeAreaInsetsContext value={windowInsets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
