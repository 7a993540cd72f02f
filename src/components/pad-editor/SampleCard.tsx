import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { makeRecordableCopy } from '@/src/actions/makeRecordableCopy';
import { describeAudioFile, describeCompatibility } from '@/src/audio/describeSample';
import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { Icon } from '@/src/components/primitives/Icon';
import { IconButton } from '@/src/components/primitives/IconButton';
import { Playhead } from '@/src/components/primitives/Playhead';
import { Waveform } from '@/src/components/primitives/Waveform';
import { useApp } from '@/src/hooks/useApp';
import { usePreview } from '@/src/hooks/usePreview';
import type { PadAssignment } from '@/src/storage/records/pack';
import { THUMBNAIL_FULL_SCALE, type Sample } from '@/src/storage/records/sample';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { SPACING } from '@/src/theme/tokens';

const TINT_OPACITY = 0.16;
const MISSING_AUDIO_TEXT = 'Its audio is missing. Import the file again, or choose another sample.';

type Props = { pad: PadAssignment; sample: Sample };

/** The pad's sample: its waveform, its file properties, its compatibility and a preview. */
export function SampleCard({ pad, sample }: Props): ReactElement {
  const app = useApp();
  const { padIndex, color, gain } = pad;
  const { isPlaying, togglePreview, updatePreview, getPositionMs } = usePreview();
  const isAudioMissing = useStore(app.launch, (state) => state.missingAudioIds.includes(sample.id));
  const hasWarning = isAudioMissing || !sample.recordable;
  const statusColor = hasWarning ? 'warningText' : 'successText';

  useEffect(() => {
    updatePreview({ kind: 'sample', sample, gain });
  }, [updatePreview, sample, gain]);

  return (
    <View>
      <View style={[styles.lane, { backgroundColor: applyOpacity(color, TINT_OPACITY) }]}>
        <View>
          <Waveform
            peaks={sample.peaks}
            fullScale={THUMBNAIL_FULL_SCALE}
            color={color}
            style={styles.waveform}
          />
          {isPlaying && (
            <Playhead getFraction={() => getPositionMs() / Math.max(1, sample.durationMs)} />
          )}
        </View>
      </View>
      <View style={styles.details}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="title">{sample.name}</AppText>
            <View style={styles.status}>
              <Icon name={hasWarning ? 'warning' : 'checkCircle'} size={16} color={statusColor} />
              <AppText variant="subtitle" color={statusColor} style={styles.statusText}>
                {isAudioMissing ? MISSING_AUDIO_TEXT : describeCompatibility(sample)}
              </AppText>
            </View>
          </View>
          <IconButton
            label={isPlaying ? 'Stop preview' : 'Preview'}
            icon={isPlaying ? 'stop' : 'play'}
            disabled={isAudioMissing}
            onPress={() => togglePreview({ kind: 'sample', sample, gain })}
          />
        </View>
        <AppText variant="subtitle" color="secondaryText">
          {describeAudioFile(sample)}
        </AppText>
        {!sample.recordable && !isAudioMissing && (
          <Button
            isCompact
            label="Make recordable copy"
            icon="convert"
            variant="tinted"
            onPress={() => makeRecordableCopy(app, padIndex, sample)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  waveform: { height: 64 },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flex: 1, fontWeight: '600' },
});
