import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Touchable } from '@/src/components/primitives/Touchable';
import { useApp } from '@/src/hooks/useApp';
import { useSample } from '@/src/hooks/useLibrary';
import { isOffTempo } from '@/src/recording/tempoMatching';
import { SLIDE_RATES, type PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';

import { PadFace } from './PadFace';
import { PAD_MARGIN_PT } from './padGeometry';

/** A screen reader's activation has no release, so it holds the pad for a fixed time. */
const SCREEN_READER_HOLD_MS = 800;
const WOBBLE_ZOOM = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'edit', label: 'Edit pad' }];

type Props = {
  pad: PadAssignment;
  bpm: number;
  isEditing: boolean;
  /** Set while a finger is on a slide pad. */
  slideRateIndex: number | null;
  onEdit(padIndex: number): void;
};

export const Pad = memo(function Pad({
  pad,
  bpm,
  isEditing,
  slideRateIndex,
  onEdit,
}: Props): ReactElement {
  const { transport } = useApp();
  const { padIndex } = pad;
  const sample = useSample(pad.sampleId);
  const label = sample ? pad.label : 'Empty';
  const badge = sample && getBadge(sample, bpm);
  const modeText = sample && getModeText(pad, slideRateIndex);
  const accessibilityLabel = compact([
    `Pad ${padIndex + 1}`,
    label || sample?.name,
    modeText,
    badge,
  ]).join(', ');

  function playPad(): void {
    // Negative ids never collide with those of touches.
    const pointerId = -1 - padIndex;
    transport.pressPad(pointerId, padIndex);
    setTimeout(() => transport.releasePad(pointerId), SCREEN_READER_HOLD_MS);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'edit') {
      onEdit(padIndex);
    } else {
      playPad();
    }
  }

  const face = (
    <PadFace
      pad={pad}
      peaks={sample && selectPadPeaks(sample)}
      label={label}
      modeText={modeText}
      badge={badge}
      isEditing={isEditing}
    />
  );

  if (isEditing) {
    return (
      <Touchable
        accessibilityLabel={accessibilityLabel}
        accessibilityHint="Opens the Pad Editor"
        style={styles.cell}
        onPress={() => onEdit(padIndex)}>
        {face}
      </Touchable>
    );
  }
  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={styles.cell}
      onAccessibilityAction={handleAccessibilityAction}
      onAccessibilityTap={playPad}>
      {face}
    </View>
  );
});

/** A whole wobble has more cycles than a pad has bars, and would draw as a solid block. */
function selectPadPeaks({ peaks, family }: Sample): number[] {
  return family === 'wobbles' ? peaks.slice(0, peaks.length / WOBBLE_ZOOM) : peaks;
}

function getBadge(sample: Sample, bpm: number): string | undefined {
  if (!sample.recordable) {
    return 'play-only';
  }
  return isOffTempo(sample, bpm) ? `${sample.bpm} BPM` : undefined;
}

function getModeText(pad: PadAssignment, slideRateIndex: number | null): string | undefined {
  if (pad.slideSampleIds) {
    return slideRateIndex === null ? 'slide' : SLIDE_RATES[slideRateIndex];
  }
  return pad.mode === 'hold' ? 'hold' : undefined;
}

const styles = StyleSheet.create({ cell: { flex: 1, padding: PAD_MARGIN_PT } });
