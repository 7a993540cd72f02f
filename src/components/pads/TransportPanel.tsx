import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dismissHint } from '@/src/actions/dismissHint';
import { canFitToBars, fitSequenceToBars } from '@/src/actions/fitSequenceToBars';
import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { Clock } from '@/src/components/primitives/Clock';
import { UndoRedoButtons } from '@/src/components/primitives/UndoRedoButtons';
import { MatchTempoButton } from '@/src/components/timing/MatchTempoButton';
import { useApp } from '@/src/hooks/useApp';
import { useDeferredStore } from '@/src/hooks/useDeferredStore';
import { useCurrentSequence } from '@/src/hooks/useLibrary';
import { useSetting } from '@/src/hooks/useSetting';
import { SPACING } from '@/src/theme/tokens';

import { describeStatus } from './describeStatus';
import { LoopStrip } from './LoopStrip';
import { TransportBar } from './TransportBar';
import { useSequencePreload } from './useSequencePreload';

type Props = { isEditing: boolean; isWide: boolean };

/** The clock, undo, the loop strip and the transport buttons. */
export function TransportPanel({ isEditing, isWide }: Props): ReactElement {
  const app = useApp();
  const sequence = useCurrentSequence();
  const status = useDeferredStore(app.transport, (state) => state.status);
  const [dismissedHints] = useSetting('dismissedHints');
  useSequencePreload(sequence);

  useEffect(() => {
    if (status === 'overdubbing') {
      dismissHint(app, 'overdub');
    }
  }, [app, status]);

  return (
    <View style={[styles.panel, isWide && styles.grow]}>
      <View style={styles.clockRow}>
        <Clock
          isRunning={status !== 'stopped'}
          getTimeMs={app.transport.getPositionMs}
          style={styles.grow}
        />
        {sequence && canFitToBars(sequence) ? (
          <Button
            isCompact
            label="Fit to bars"
            variant="plain"
            style={styles.textButton}
            onPress={() => void fitSequenceToBars(app, sequence)}
          />
        ) : (
          <MatchTempoButton isCompact />
        )}
        <UndoRedoButtons sequenceId={sequence?.id ?? null} />
      </View>
      <AppText
        adjustsFontSizeToFit
        testID="pads-status"
        variant="pill"
        color="secondaryText"
        numberOfLines={1}
        style={styles.status}>
        {describeStatus({ status, sequence, isEditing, dismissedHints })}
      </AppText>
      <LoopStrip style={isWide ? styles.grow : styles.thinStrip} />
      <TransportBar />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  grow: { flexGrow: 1 },
  clockRow: { flexDirection: 'row', alignItems: 'center' },
  status: { marginTop: -6, fontWeight: '400' },
  textButton: { paddingHorizontal: SPACING.xs },
  thinStrip: { height: 18 },
});
