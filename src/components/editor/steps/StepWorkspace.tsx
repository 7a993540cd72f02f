import { union } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { toggleHit } from '@/src/actions/editSteps';
import { useApp } from '@/src/hooks/useApp';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useCurrentPack, usePads, useSamples } from '@/src/hooks/useLibrary';
import { countBars, prepareForSteps } from '@/src/recording/steps/stepGrid';
import { listBarHits } from '@/src/recording/steps/stepHits';
import { listStepSounds, type StepSound } from '@/src/recording/steps/stepSounds';
import { resolveBpm } from '@/src/state/currentSequence';
import type { Sequence } from '@/src/storage/records/sequence';

import { BarStrip } from './BarStrip';
import { BarToolbar } from './BarToolbar';
import { SoundList } from './SoundList';
import { getVisibleBar, hasHit, type StepCell } from './stepCells';
import { StepPanel } from './StepPanel';
import type { StepFocus } from './useStepFocus';
import type { EditorPlayback } from '../useEditorPlayback';

/** An audition is played by key, since `usePreview` would render every row as it starts and ends. */
const AUDITION_KEY = 'step-audition';
/** An audition has no Stop button, so a longer sample is not played. */
const MAX_AUDITION_MS = 4000;

type Props = { sequence: Sequence; focus: StepFocus; playback: EditorPlayback };

/** The step editor: one bar of every sound, above the panel of the selected hit. */
export function StepWorkspace({ sequence: storedSequence, focus, playback }: Props): ReactElement {
  const app = useApp();
  const playHaptic = useHaptics();
  const pads = usePads();
  const samples = useSamples();
  const bpm = resolveBpm(storedSequence, useCurrentPack());
  const sequence = useMemo(() => prepareForSteps(storedSequence, bpm), [storedSequence, bpm]);

  // A sound that is on no pad keeps its row after its last hit is removed.
  const [initialLayers] = useState(sequence.layers);
  const sounds = useMemo(
    () => listStepSounds(pads, union(initialLayers, sequence.layers), samples),
    [pads, initialLayers, sequence.layers, samples],
  );
  const openSound = sounds.find(({ sample }) => sample.id === focus.sampleId) ?? sounds.at(0);

  const { grid, moveFocus } = focus;
  const barCount = countBars(sequence);
  const barIndex = Math.min(focus.barIndex, barCount - 1);
  const hits = useMemo(() => listBarHits(sequence, grid, barIndex), [sequence, grid, barIndex]);
  const selectedHit = hits.find(
    ({ event, stepIndex }) => event.sampleId === focus.sampleId && stepIndex === focus.stepIndex,
  );

  useEffect(() => () => app.previews.stop(AUDITION_KEY), [app]);

  function auditionSound({ sample, template }: StepSound): void {
    if (!playback.isPlaying && sample.durationMs <= MAX_AUDITION_MS) {
      app.previews.play(AUDITION_KEY, { kind: 'sample', sample, gain: template.velocity });
    }
  }

  function openRow(sound: StepSound): void {
    moveFocus({ sampleId: sound.sample.id });
    auditionSound(sound);
  }

  function toggleCell(sound: StepSound, cell: StepCell): void {
    const { stepIndex } = cell;
    playHaptic('tick');
    toggleHit(app, sequence.id, { template: sound.template, grid, stepIndex });
    moveFocus({ sampleId: sound.sample.id, stepIndex });
    if (!hasHit(cell)) {
      auditionSound(sound);
    }
  }

  function selectCell(sound: StepSound, { stepIndex }: StepCell): void {
    playHaptic('medium');
    moveFocus({ sampleId: sound.sample.id, stepIndex });
  }

  return (
    <>
      <BarToolbar
        sequenceId={sequence.id}
        barIndex={barIndex}
        barCount={barCount}
        onBarChange={(nextIndex) => moveFocus({ barIndex: nextIndex })}
      />
      <BarStrip barIndex={barIndex} barCount={barCount} bpm={bpm} playback={playback} />
      <SoundList
        sounds={sounds}
        openSound={openSound}
        hits={hits}
        selectedHit={selectedHit}
        bar={getVisibleBar(sequence, grid, barIndex)}
        playback={playback}
        onSoundPress={openRow}
        onCellPress={toggleCell}
        onCellSelect={selectCell}
      />
      <StepPanel
        sequence={sequence}
        grid={grid}
        sound={openSound}
        hit={selectedHit}
        onGridChange={(nextGrid) => moveFocus({ grid: nextGrid })}
      />
    </>
  );
}
