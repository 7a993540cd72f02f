import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedbackHost } from '@/src/components/feedback/FeedbackHost';
import { InertDuringTask } from '@/src/components/feedback/InertDuringTask';
import { ToastArea } from '@/src/components/feedback/ToastArea';
import { BottomSheet } from '@/src/components/primitives/BottomSheet';
import { Button } from '@/src/components/primitives/Button';
import { SPACING } from '@/src/theme/tokens';

type Props = {
  title: string;
  message?: string;
  closeLabel?: string;
  /** Closes the sheet from outside, for example after a choice. */
  isClosing?: boolean;
  /** Unmount the sheet here. */
  onClosed(): void;
  children: ReactNode;
};

/** A bottom sheet of controls with one button that closes it. It opens when it mounts. */
export function PanelSheet({
  closeLabel = 'Done',
  isClosing = false,
  children,
  ...sheetProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isClosePressed, setIsClosePressed] = useState(false);

  return (
    <BottomSheet
      {...sheetProps}
      isClosing={isClosing || isClosePressed}
      overlay={
        <FeedbackHost>
          <View style={[styles.toastRow, { top: insets.top + SPACING.sm }]}>
            <ToastArea isCentered />
          </View>
        </FeedbackHost>
      }
      footer={
        <InertDuringTask style={styles.footer}>
          <Button label={closeLabel} onPress={() => setIsClosePressed(true)} />
        </InertDuringTask>
      }>
      <InertDuringTask style={styles.content}>{children}</InertDuringTask>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { flexGrow: 1 },
  toastRow: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
});
