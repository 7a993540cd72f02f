import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ScrollColumn } from '@/src/components/frames/ScrollColumn';
import { SPACING } from '@/src/theme/tokens';

const TWO_ROW_HEIGHT_PT = 142;

type Props = {
  /** The height of the screen's tallest panel, so that a change of tool resizes nothing. */
  minContentHeight?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The frame of a tool's controls. It scrolls when the keyboard leaves too little room. */
export function ToolPanel({
  minContentHeight = TWO_ROW_HEIGHT_PT,
  style,
  children,
}: Props): ReactElement {
  return (
    <ScrollColumn
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { minHeight: minContentHeight }]}
      style={[styles.panel, style]}>
      {children}
    </ScrollColumn>
  );
}

export function PanelRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
