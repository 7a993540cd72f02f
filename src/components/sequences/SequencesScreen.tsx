import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ActionResult } from '@/src/actions/runAction';
import { startFromDemo } from '@/src/actions/startFromDemo';
import { startNewSequence } from '@/src/actions/startNewSequence';
import type { Selection } from '@/src/audio/plan/selection';
import { TabScreen } from '@/src/components/frames/TabScreen';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';
import { useIsWideWindow } from '@/src/hooks/useIsWideWindow';
import { useCurrentPack, useCurrentSequence } from '@/src/hooks/useLibrary';
import { commitRunningTake } from '@/src/state/runningTake';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { createStylesHook } from '@/src/theme/createStylesHook';

import { EditorPane } from './EditorPane';
import { SequenceList } from './SequenceList';
import { showListMenu, type ListLinks, type SequenceLinks } from './sequenceMenus';

type Props = ListLinks & {
  onOpenPads(): void;
  onOpenEditor(sequenceId: string): void;
  onBuildDrop(sequenceId: string): void;
  onResample(sequenceId: string, selection: Selection): void;
};

/** The list of sequences. In a wide window, the editor of the current one is beside it. */
export function SequencesScreen({
  onOpenPads,
  onOpenEditor,
  onBuildDrop,
  onResample,
  ...listLinks
}: Props): ReactElement {
  const app = useApp();
  const styles = useStyles();
  const isWide = useIsWideWindow();
  const currentSequence = useCurrentSequence();
  const currentPack = useCurrentPack();
  const demoPack = currentPack?.demo ? currentPack : DEFAULT_PACK;
  const paneSequence = isWide ? currentSequence : undefined;

  const sequenceLinks = useMemo((): SequenceLinks => {
    const selectSequence = (currentSequenceId: string): void =>
      app.settings.updateSettings({ currentSequenceId });
    return {
      onOpenEditor(sequenceId) {
        commitRunningTake(app);
        if (isWide) {
          selectSequence(sequenceId);
        } else {
          onOpenEditor(sequenceId);
        }
      },
      onBuildDrop,
      onOpenOnPads(sequenceId) {
        selectSequence(sequenceId);
        onOpenPads();
      },
    };
  }, [app, isWide, onBuildDrop, onOpenEditor, onOpenPads]);

  async function openPadsAfter(action: Promise<ActionResult<unknown>>): Promise<void> {
    if ((await action).status === 'done') {
      onOpenPads();
    }
  }

  const headerButtons = (
    <>
      <IconButton label="More" icon="more" onPress={() => void showListMenu(app, listLinks)} />
      <IconButton
        label="New sequence"
        icon="add"
        variant="primary"
        onPress={() => void openPadsAfter(startNewSequence(app))}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={paneSequence ? styles.sidebar : styles.fullWidth}>
        <TabScreen title="Sequences" headerButtons={headerButtons}>
          <SequenceList
            links={sequenceLinks}
            onStartFromDemo={() => void openPadsAfter(startFromDemo(app, demoPack))}
          />
        </TabScreen>
      </View>
      {paneSequence && (
        <EditorPane
          sequence={paneSequence}
          onOpenExports={listLinks.onOpenExports}
          onBuildDrop={() => onBuildDrop(paneSequence.id)}
          onResample={(selection) => onResample(paneSequence.id, selection)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  fullWidth: { flex: 1 },
  sidebar: { width: 340, borderRightWidth: 1, borderColor: colors.separator },
}));
