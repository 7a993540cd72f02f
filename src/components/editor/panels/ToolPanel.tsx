import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollColumn } from '@/src/components/frames/ScrollColumn';
import { SPACING } from '@/src/theme/tokens';

/** Holds the tallest panel, so that the workspace keeps its size when the tool changes. */
const MIN_HEIGHT_PT = 138;

type Props = { children: ReactNode };

/** The frame of a tool's controls. It scrolls when the keyboard leaves too little room. */
export function ToolPanel({ children }: Props): ReactElement {
  return (
    <ScrollColumn
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      style={styles.panel}>
      {children}
    </ScrollColumn>
  );
}

export function PanelRow({ children }: Props): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: {
    minHeight: MIN_HEIGHT_PT,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
