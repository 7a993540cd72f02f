import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ensureCurrentSequence } from '@/src/actions/createSequence';
import { dismissHint } from '@/src/actions/dismissHint';
import { useApp } from '@/src/hooks/useApp';
import { useIsWideWindow } from '@/src/hooks/useIsWideWindow';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { SPACING } from '@/src/theme/tokens';

import { PAD_MARGIN_PT } from './padGeometry';
import { PadGrid } from './PadGrid';
import { PadsHeader } from './PadsHeader';
import { PadTools } from './PadTools';
import { TransportPanel } from './TransportPanel';

type Props = {
  onEditPad(padIndex: number): void;
  onOpenEditor(sequenceId: string): void;
  onOpenSettings(): void;
};

export function PadsScreen({ onEditPad, onOpenEditor, onOpenSettings }: Props): ReactElement {
  const app = useApp();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsWideWindow() && width > height;
  const [isEditing, setIsEditing] = useState(false);

  const editPad = useCallback(
    (padIndex: number) => {
      dismissHint(app, 'editPad');
      setIsEditing(false);
      onEditPad(padIndex);
    },
    [app, onEditPad],
  );

  function openEditor(): void {
    dismissHint(app, 'export');
    if (app.transport.getState().status !== 'playing') {
      // Commits a running take, so that the editor shows it.
      app.transport.stop();
    }
    onOpenEditor(ensureCurrentSequence(app).id);
  }

  const tools = <PadTools isEditing={isEditing} onEditingChange={setIsEditing} />;

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.screen, isSideBySide && styles.row]}>
      <View style={isSideBySide ? styles.sidePanel : styles.topPanel}>
        <PadsHeader onOpenEditor={openEditor} onOpenSettings={onOpenSettings} />
        <TransportPanel isEditing={isEditing} isWide={isSideBySide} />
        {isSideBySide && tools}
      </View>
      <View style={[styles.grid, isSideBySide && styles.sideGrid]}>
        <PadGrid isEditing={isEditing} onEditPad={editPad} />
      </View>
      {!isSideBySide && <View style={styles.bottomTools}>{tools}</View>}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  row: { flexDirection: 'row' },
  topPanel: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  sidePanel: { width: 396, gap: SPACING.md, padding: SPACING.lg, paddingRight: SPACING.sm },
  grid: { flex: 1, paddingHorizontal: SPACING.md - PAD_MARGIN_PT, paddingTop: 6 },
  sideGrid: {
    paddingTop: SPACING.lg - PAD_MARGIN_PT,
    paddingBottom: SPACING.lg - PAD_MARGIN_PT,
  },
  bottomTools: { paddingHorizontal: 6, paddingVertical: SPACING.xs },
}));
