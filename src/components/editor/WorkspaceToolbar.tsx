import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UndoRedoButtons } from '@/src/components/primitives/UndoRedoButtons';
import { SPACING } from '@/src/theme/tokens';

type Props = { sequenceId: string; children?: ReactNode };

/** The row above a workspace: its own controls, then Undo and Redo. */
export function WorkspaceToolbar({ sequenceId, children }: Props): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>{children}</View>
      <UndoRedoButtons sequenceId={sequenceId} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginTop: -SPACING.xs, paddingHorizontal: SPACING.sm },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
