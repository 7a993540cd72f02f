import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/src/components/primitives/IconButton';
import { ListRow } from '@/src/components/primitives/ListRow';
import { useApp } from '@/src/hooks/useApp';
import { usePreview } from '@/src/hooks/usePreview';
import type { Sequence } from '@/src/storage/records/sequence';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { formatTimestamp } from '@/src/utils/formatters';

import { describeSequence } from './describeSequence';
import { RowWaveform } from './RowWaveform';
import { showSequenceMenu, type SequenceLinks } from './sequenceMenus';

type Props = { sequence: Sequence; isCurrent: boolean; links: SequenceLinks };

export const SequenceRow = memo(function SequenceRow({
  sequence,
  isCurrent,
  links,
}: Props): ReactElement {
  const app = useApp();
  const styles = useStyles();
  const { id, name } = sequence;
  const { isPlaying, togglePreview } = usePreview();

  function togglePlayback(): void {
    const samples = app.samples.getState().records;
    togglePreview({ kind: 'sequence', sequence, samples, loopCount: Infinity });
  }

  return (
    <View style={isCurrent && styles.currentRow}>
      <ListRow
        title={name}
        subtitle={`${describeSequence(sequence)}\n${formatTimestamp(sequence.updatedAt)}`}
        accessibilityHint={isCurrent ? 'The current sequence' : 'Opens it on the pads'}
        trailing={
          <>
            <IconButton
              label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
              icon={isPlaying ? 'stop' : 'play'}
              variant={isPlaying ? 'tinted' : 'plain'}
              disabled={sequence.layers.length === 0}
              onPress={togglePlayback}
            />
            <IconButton
              label={`Edit ${name}`}
              icon="waveform"
              variant="plain"
              onPress={() => links.onOpenEditor(id)}
            />
            <IconButton
              label={`Options for ${name}`}
              icon="more"
              variant="plain"
              onPress={() => void showSequenceMenu(app, sequence, links)}
            />
          </>
        }
        onPress={() => links.onOpenOnPads(id)}
      />
      {isPlaying && <RowWaveform sequence={sequence} />}
      {isCurrent && <View style={styles.currentMark} />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  currentRow: { backgroundColor: colors.inset },
  currentMark: { position: 'absolute', width: 3, height: '100%', backgroundColor: colors.accent },
}));
