import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedbackHost } from '@/src/components/feedback/FeedbackHost';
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
  const [isClosePressed, setIsClosePressed] = useState(false);

  return (
    <BottomSheet
      {...sheetProps}
      isClosing={isClosing || isClosePressed}
      overlay={<FeedbackHost />}
      footer={
        <Button label={closeLabel} style={styles.button} onPress={() => setIsClosePressed(true)} />
      }>
      <View style={styles.content}>{children}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  button: { flexGrow: 1 },
});
