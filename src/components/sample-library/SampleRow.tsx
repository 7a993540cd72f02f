import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FAMILY_STYLES } from '@/constants/sampleFamilies';
import { canDeleteSample, deleteSample } from '@/src/actions/deleteSample';
import { listTagLabels } from '@/src/audio/describeSample';
import { Icon } from '@/src/components/primitives/Icon';
import { IconButton } from '@/src/components/primitives/IconButton';
import { ListRow } from '@/src/components/primitives/ListRow';
import { Waveform } from '@/src/components/primitives/Waveform';
import { useApp } from '@/src/hooks/useApp';
import { usePreview } from '@/src/hooks/usePreview';
import { THUMBNAIL_FULL_SCALE, type Sample } from '@/src/storage/records/sample';
import { SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { formatLength } from '@/src/utils/formatters';

import { SwipeToDelete } from './SwipeToDelete';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Pads play well below full scale, so a preview at full scale would be too loud. */
const PREVIEW_GAIN = 0.5;

type Props = {
  sample: Sample;
  packName?: string;
  height: number;
  /** Whether the pad that is being edited has this sample. */
  isAssigned: boolean;
  isSwipedOpen: boolean;
  onSelect(sample: Sample): void;
  onSwipe(sampleId: string, isOpen: boolean): void;
};

export const SampleRow = memo(function SampleRow({
  sample,
  packName,
  height,
  isAssigned,
  isSwipedOpen,
  onSelect,
  onSwipe,
}: Props): ReactElement {
  const app = useApp();
  const colors = useColors();
  const { isPlaying, togglePreview } = usePreview();
  const isDeletable = canDeleteSample(sample);
  const handleDelete = (): void => void deleteSample(app, sample);
  const details = compact([
    !sample.recordable && 'Play only',
    ...listTagLabels(sample),
    formatLength(sample.durationMs),
    packName,
  ]);

  function handlePress(): void {
    if (!isSwipedOpen) {
      onSelect(sample);
    }
  }

  const row = (
    <ListRow
      title={sample.name}
      subtitle={details.join(' · ')}
      numberOfLines={1}
      accessibilityLabel={compact([sample.name, ...details, isAssigned && 'on this pad']).join(
        ', ',
      )}
      accessibilityHint="Puts it on the pad"
      accessibilityActions={isDeletable ? DELETE_ACTIONS : undefined}
      style={{ height }}
      leading={
        <Waveform
          peaks={sample.peaks}
          fullScale={THUMBNAIL_FULL_SCALE}
          color={sample.family ? FAMILY_STYLES[sample.family].color : colors.secondaryText}
          style={styles.waveform}
        />
      }
      trailing={
        <>
          {isAssigned && <Icon name="check" color="accentText" />}
          <IconButton
            label={`${isPlaying ? 'Stop' : 'Preview'} ${sample.name}`}
            icon={isPlaying ? 'stop' : 'play'}
            variant={isPlaying ? 'tinted' : 'plain'}
            style={styles.previewButton}
            onPress={() => togglePreview({ kind: 'sample', sample, gain: PREVIEW_GAIN })}
          />
        </>
      }
      onAccessibilityAction={isDeletable ? handleDelete : undefined}
      onPress={handlePress}
    />
  );
  if (!isDeletable) {
    return row;
  }
  return (
    <SwipeToDelete
      itemName={sample.name}
      isOpen={isSwipedOpen}
      onDelete={handleDelete}
      onOpenChange={(isOpen) => onSwipe(sample.id, isOpen)}>
      {row}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  waveform: { width: 45, height: 30 },
  previewButton: { marginLeft: SPACING.xs },
});
