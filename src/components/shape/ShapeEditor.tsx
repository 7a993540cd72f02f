import { compact, isEqual } from 'es-toolkit';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ShapeSession } from '@/src/actions/openShapeSession';
import { saveShapedSample } from '@/src/actions/saveShapedSample';
import { renderShape } from '@/src/audio/source/renderShape';
import { ToolPanel } from '@/src/components/editor-shared/ToolPanel';
import { widenToInclude, zoomToRange } from '@/src/components/editor-shared/viewport';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { Toggle } from '@/src/components/primitives/Toggle';
import { ToolTabs } from '@/src/components/primitives/ToolTabs';
import { SoundHeading } from '@/src/components/sound/SoundHeading';
import { useAudioPreview } from '@/src/components/sound/useAudioPreview';
import { useRenderedAudio } from '@/src/components/sound/useRenderedAudio';
import { useApp } from '@/src/hooks/useApp';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { createNeutralRecipe, isNeutralDraft } from '@/src/synth/shape/recipeRules';
import { countDryFrames } from '@/src/synth/shape/shapeAudio';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import { formatLength } from '@/src/utils/formatters';
import type { TaskOptions } from '@/src/utils/job';

import { listShapeChanges } from './describeShape';
import { EffectsPanel } from './EffectsPanel';
import { FitPanel } from './FitPanel';
import { LevelPanel } from './LevelPanel';
import { PitchPanel } from './PitchPanel';
import { ResultLane } from './ResultLane';
import { ShapeControls } from './ShapeControls';
import { TrimLane } from './TrimLane';
import { TrimPanel } from './TrimPanel';

const SHAPE_TOOLS = [
  { value: 'trim', label: 'Trim', icon: 'trim' },
  { value: 'pitch', label: 'Pitch', icon: 'pitch' },
  { value: 'fit', label: 'Tempo', icon: 'tempo' },
  { value: 'level', label: 'Volume', icon: 'fade' },
  { value: 'effects', label: 'Effects', icon: 'effects' },
] as const;

const PANEL_HEIGHT_PT = 188;

/** Keeps the text fields in view above the keyboard; the waveform shrinks instead. */
const MIN_PANEL_HEIGHT_PT = 160;

type ShapeTool = (typeof SHAPE_TOOLS)[number]['value'];
type Props = { session: ShapeSession; onClose(): void };

export function ShapeEditor({ session, onClose }: Props): ReactElement {
  const { pad, audioSource, source } = session;
  const { frameCount } = audioSource;
  const app = useApp();
  const [recipe, setRecipe] = useState(session.recipe);
  const [tool, setTool] = useState<ShapeTool>('trim');
  const [zoomedRange, setZoomedRange] = useState<FrameRange | null>(null);
  const [isLooped, setIsLooped] = useState(false);
  const disarmDiscardGuard = useDiscardGuard(!isEqual(recipe, session.recipe));
  const preview = useAudioPreview(pad.gain);
  const renderAudio = useCallback(
    (options: TaskOptions) => renderShape(audioSource, recipe, options),
    [audioSource, recipe],
  );
  const rendering = useRenderedAudio(renderAudio, auditionEdit);

  const { value: audio, error, isPending } = rendering;
  const draft = { source, recipe };
  const lengthMs = convertFramesToMs(audio?.left.length ?? countDryFrames(recipe));
  const panelProps = {
    recipe,
    onChange: (changes: Partial<ShapeRecipe>) => setRecipe({ ...recipe, ...changes }),
  };

  function auditionEdit(editedAudio: StereoAudio): void {
    if (isLooped && preview.isPlaying) {
      preview.replaceAudio(editedAudio, isLooped);
    } else if (recipe !== session.recipe) {
      preview.playAudio(editedAudio, isLooped);
    }
  }

  async function saveToPad(): Promise<void> {
    const result = await saveShapedSample(app, pad.padIndex, draft, (options) =>
      audio && !isPending ? audio : renderAudio(options),
    );
    if (result.status === 'done') {
      disarmDiscardGuard();
      onClose();
    }
  }

  return (
    <ModalScreen
      title="Shape"
      onCancel={onClose}
      doneLabel={`Save to pad ${pad.padIndex + 1}`}
      isDoneDisabled={error !== null}
      onDone={saveToPad}>
      <SoundHeading
        name={source.name}
        summary={[formatLength(lengthMs), ...listShapeChanges(draft)].join(' · ')}
        problem={compact([error?.message, error?.detail]).join('. ')}
        progress={rendering}
      />

      {tool === 'trim' ? (
        <TrimLane
          {...panelProps}
          source={audioSource}
          viewport={widenToInclude(zoomedRange ?? { startFrame: 0, endFrame: frameCount }, recipe)}
          color={pad.color}
          preview={preview}
        />
      ) : (
        <ResultLane audio={audio} color={pad.color} preview={preview} />
      )}

      <ToolPanel minContentHeight={PANEL_HEIGHT_PT} style={styles.panel}>
        {tool === 'trim' && (
          <>
            <TrimPanel {...panelProps} frameCount={frameCount} />
            <Toggle
              label="Zoom in on this part"
              isOn={zoomedRange !== null}
              onChange={(isOn) => setZoomedRange(isOn ? zoomToRange(recipe, frameCount) : null)}
            />
          </>
        )}
        {tool === 'pitch' && <PitchPanel {...panelProps} />}
        {tool === 'fit' && <FitPanel {...panelProps} />}
        {tool === 'level' && <LevelPanel {...panelProps} />}
        {tool === 'effects' && <EffectsPanel {...panelProps} />}
      </ToolPanel>
      <ToolTabs tools={SHAPE_TOOLS} value={tool} onChange={setTool} />

      <ShapeControls
        audio={audio}
        preview={preview}
        isLooped={isLooped}
        canReset={!isNeutralDraft(draft)}
        onLoopChange={setIsLooped}
        onReset={() => setRecipe(createNeutralRecipe(source, recipe.bpm))}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ panel: { minHeight: MIN_PANEL_HEIGHT_PT } });
