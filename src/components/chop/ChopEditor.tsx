import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { chopToPads, type ChopSound } from '@/src/actions/chopToPads';
import { createMemorySource } from '@/src/audio/source/audioSource';
import { ToolPanel } from '@/src/components/editor-shared/ToolPanel';
import { getViewportFraction, zoomToRange } from '@/src/components/editor-shared/viewport';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { AppText } from '@/src/components/primitives/AppText';
import { IconButton } from '@/src/components/primitives/IconButton';
import { Playhead } from '@/src/components/primitives/Playhead';
import { ToolTabs } from '@/src/components/primitives/ToolTabs';
import { SoundHeading } from '@/src/components/sound/SoundHeading';
import { SourceLane } from '@/src/components/sound/SourceLane';
import { useAudioPreview } from '@/src/components/sound/useAudioPreview';
import { useApp } from '@/src/hooks/useApp';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { getPads } from '@/src/state/currentPads';
import type { FrameRange } from '@/src/synth/frameRange';
import { cutSlice } from '@/src/synth/shape/chop';
import type { Transient } from '@/src/synth/shape/detectTransients';
import { MAX_FONT_SCALE } from '@/src/theme/tokens';
import { formatPads } from '@/src/utils/formatters';

import { MarkerPanel } from './MarkerPanel';
import { SliceCountPills } from './SliceCountPills';
import { SliceGrid } from './SliceGrid';
import { SliceMarkers } from './SliceMarkers';
import { fitFirstPadIndex, suggestFirstPadIndex } from './targetPads';
import { useSlices } from './useSlices';

const CHOP_TOOLS = [
  { value: 'equal', label: 'Equal', icon: 'arrange' },
  { value: 'transients', label: 'At hits', icon: 'waveform' },
  { value: 'adjust', label: 'Fine-tune', icon: 'zoomIn' },
] as const;

type ChopTool = (typeof CHOP_TOOLS)[number]['value'];

type Props = {
  title: string;
  sound: ChopSound;
  transients: readonly Transient[];
  /** The counts on offer. The first is chosen to begin with. */
  sliceCounts: readonly number[];
  onSaved(): void;
  onClose(): void;
};

export function ChopEditor({
  title,
  sound,
  transients,
  sliceCounts,
  onSaved,
  onClose,
}: Props): ReactElement {
  const app = useApp();
  const source = useMemo(() => createMemorySource(sound.audio), [sound.audio]);
  const { frameCount } = source;
  const slices = useSlices(frameCount, transients, sliceCounts[0]);
  const disarmDiscardGuard = useDiscardGuard(slices.hasMovedMarkers);
  const preview = useAudioPreview(sound.gain);
  // A snapshot, so that the grid does not rearrange itself as the screen closes after a save.
  const [pads] = useState(() => getPads(app));
  const [chosenPadIndex, setChosenPadIndex] = useState<number | null>(null);
  const [zoomedRange, setZoomedRange] = useState<FrameRange | null>(null);
  const [previewStartFrame, setPreviewStartFrame] = useState(0);

  const { rule, markers, ranges } = slices;
  const viewport = zoomedRange ?? { startFrame: 0, endFrame: frameCount };
  const listenRange = zoomedRange
    ? ranges[slices.selectedIndex]
    : { startFrame: markers[0], endFrame: frameCount };
  const firstPadIndex = fitFirstPadIndex(
    chosenPadIndex ?? suggestFirstPadIndex(pads, markers.length),
    markers.length,
  );
  const padRangeText = formatPads(markers.map((_, sliceIndex) => firstPadIndex + sliceIndex));

  function selectTool(tool: ChopTool): void {
    setZoomedRange(
      tool === 'adjust' ? zoomToRange(ranges[slices.selectedIndex], frameCount) : null,
    );
    if (tool !== 'adjust' && tool !== rule.method) {
      slices.applyRule({ ...rule, method: tool });
    }
  }

  function playRange(range: FrameRange): void {
    setPreviewStartFrame(range.startFrame);
    preview.playAudio(cutSlice(sound.audio, range));
  }

  function auditionSlice(index: number): void {
    slices.selectSlice(index);
    playRange(ranges[index]);
    if (zoomedRange) {
      setZoomedRange(zoomToRange(ranges[index], frameCount));
    }
  }

  async function saveToPads(): Promise<void> {
    const result = await chopToPads(app, { sound, markers, firstPadIndex });
    if (result.status === 'done') {
      disarmDiscardGuard();
      onSaved();
    }
  }

  return (
    <ModalScreen
      title={title}
      onCancel={onClose}
      doneLabel={`Save to ${padRangeText}`}
      onDone={saveToPads}>
      <SoundHeading name={sound.name} summary={`Goes on ${padRangeText}`}>
        {preview.isPlaying ? (
          <IconButton label="Stop" icon="stop" onPress={preview.stopAudio} />
        ) : (
          <IconButton label="Listen" icon="play" onPress={() => playRange(listenRange)} />
        )}
      </SoundHeading>

      <SourceLane source={source} viewport={viewport} color={sound.color}>
        <SliceMarkers
          slices={slices}
          viewport={viewport}
          color={sound.color}
          onMoveEnd={(index) => playRange(ranges[index])}
        />
        {preview.isPlaying && (
          <Playhead
            getFraction={() =>
              getViewportFraction(viewport, previewStartFrame + preview.getPositionFrame())
            }
          />
        )}
      </SourceLane>

      <ToolPanel>
        <SliceGrid
          pads={pads}
          slices={slices}
          firstPadIndex={firstPadIndex}
          color={sound.color}
          onPressSlice={auditionSlice}
          onPressOtherPad={setChosenPadIndex}
        />
        <AppText
          variant="subtitle"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
          style={styles.hint}>
          {markers.length < pads.length
            ? 'Tap to listen. Tap a grey pad to move there.'
            : 'Tap a slice to listen.'}
        </AppText>
        {zoomedRange ? (
          <MarkerPanel slices={slices} />
        ) : (
          <SliceCountPills slices={slices} sliceCounts={sliceCounts} />
        )}
      </ToolPanel>
      <ToolTabs
        tools={CHOP_TOOLS}
        value={zoomedRange ? 'adjust' : rule.method}
        onChange={selectTool}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
