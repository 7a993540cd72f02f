import { isEqual } from 'es-toolkit';
import { useReducer, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LabSession } from '@/src/actions/openLabSession';
import { saveBassToPad } from '@/src/actions/saveBassToPad';
import { PlaybackFooter } from '@/src/components/editor-shared/PlaybackFooter';
import { ToolPanel } from '@/src/components/editor-shared/ToolPanel';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { Button } from '@/src/components/primitives/Button';
import { IconButton } from '@/src/components/primitives/IconButton';
import { ToolTabs } from '@/src/components/primitives/ToolTabs';
import { formatBeatCount } from '@/src/components/sound/formatBeatCount';
import { SoundHeading } from '@/src/components/sound/SoundHeading';
import { useApp } from '@/src/hooks/useApp';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { getBassTitle } from '@/src/synth/bass/describeBass';
import { applyBassline } from '@/src/synth/bass/editRecipe';
import { mutateRecipe } from '@/src/synth/bass/mutateRecipe';
import { formatMidiNote } from '@/src/synth/notes';
import { TOUCH_TARGET_PT } from '@/src/theme/tokens';
import { formatBpm } from '@/src/utils/formatters';

import { BasslinePanel } from './BasslinePanel';
import { CharacterPanel } from './CharacterPanel';
import { createDraftHistory, reduceDraftHistory } from './draftHistory';
import { NotePanel } from './NotePanel';
import { PatternLane } from './PatternLane';
import { RhythmPanel } from './RhythmPanel';
import { TonePanel } from './TonePanel';
import { useBassLoop } from './useBassLoop';

const LAB_TOOLS = [
  { value: 'character', label: 'Character', icon: 'wobble' },
  { value: 'rhythm', label: 'Rhythm', icon: 'tempo' },
  { value: 'note', label: 'Note', icon: 'note' },
  { value: 'tone', label: 'Tone', icon: 'mix' },
  { value: 'bassline', label: 'Type', icon: 'keyboard' },
] as const;

const PANEL_HEIGHT_PT = 260;

type LabTool = (typeof LAB_TOOLS)[number]['value'];
type Props = { session: LabSession; onClose(): void };

export function LabEditor({ session, onClose }: Props): ReactElement {
  const { padIndex, previewGain, packKey } = session;
  const app = useApp();
  const [history, dispatch] = useReducer(reduceDraftHistory, session.recipe, createDraftHistory);
  const [tool, setTool] = useState<LabTool>('character');
  const [pressedBeatIndex, setPressedBeatIndex] = useState<number | null>(null);
  const { recipe, text } = history.drafts[history.index];
  const { rendering, isPlaying, getPositionFrame, togglePlayback } = useBassLoop(
    recipe,
    previewGain,
  );
  const disarmDiscardGuard = useDiscardGuard(!isEqual(recipe, session.recipe));

  const isBeatSelected =
    tool === 'rhythm' && pressedBeatIndex !== null && pressedBeatIndex < recipe.beats.length;
  const selectedBeatIndex = isBeatSelected ? pressedBeatIndex : null;
  const summary = [
    formatMidiNote(recipe.midiNote),
    formatBeatCount(recipe.beats.length),
    formatBpm(recipe.bpm),
  ].join(' · ');

  function editRecipe(nextRecipe: BassRecipe, mergeKey?: string): void {
    dispatch({ type: 'edit', changes: { recipe: nextRecipe }, mergeKey });
  }

  function editText(nextText: string): void {
    const changes = { recipe: applyBassline(recipe, nextText), text: nextText };
    dispatch({ type: 'edit', changes, mergeKey: 'text' });
  }

  function toggleBeat(beatIndex: number): void {
    setPressedBeatIndex(beatIndex === selectedBeatIndex ? null : beatIndex);
    setTool('rhythm');
  }

  async function saveToPad(): Promise<void> {
    const result = await saveBassToPad(app, padIndex, recipe);
    if (result.status === 'done') {
      disarmDiscardGuard();
      onClose();
    }
  }

  return (
    <ModalScreen
      title="Wobble Lab"
      onCancel={onClose}
      doneLabel={`Save to pad ${padIndex + 1}`}
      onDone={saveToPad}>
      <SoundHeading
        name={getBassTitle(recipe)}
        summary={summary}
        problem={rendering.error?.message}
        progress={rendering}
      />
      <PatternLane
        recipe={recipe}
        selectedBeatIndex={selectedBeatIndex}
        isPlaying={isPlaying}
        getPositionFrame={getPositionFrame}
        onPressBeat={toggleBeat}
      />

      <ToolPanel key={tool} minContentHeight={PANEL_HEIGHT_PT} style={styles.panel}>
        {tool === 'character' && <CharacterPanel recipe={recipe} onChange={editRecipe} />}
        {tool === 'rhythm' && (
          <RhythmPanel
            recipe={recipe}
            beatIndex={selectedBeatIndex}
            onSelectAllBeats={() => setPressedBeatIndex(null)}
            onChange={editRecipe}
          />
        )}
        {tool === 'note' && <NotePanel recipe={recipe} packKey={packKey} onChange={editRecipe} />}
        {tool === 'tone' && <TonePanel recipe={recipe} onChange={editRecipe} />}
        {tool === 'bassline' && <BasslinePanel text={text} onChangeText={editText} />}
      </ToolPanel>
      <ToolTabs tools={LAB_TOOLS} value={tool} onChange={setTool} />
      <PlaybackFooter>
        <IconButton
          label="Undo change"
          icon="undo"
          disabled={history.index === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <Button
          label={isPlaying ? 'Stop' : 'Listen'}
          icon={isPlaying ? 'stop' : 'play'}
          style={styles.wideButton}
          onPress={togglePlayback}
        />
        <Button
          label="Mutate"
          icon="mutate"
          variant="tinted"
          accessibilityHint="Tries a random variation"
          style={styles.wideButton}
          onPress={() => editRecipe(mutateRecipe(recipe, Math.random))}
        />
        <IconButton
          label="Redo change"
          icon="redo"
          disabled={history.index === history.drafts.length - 1}
          onPress={() => dispatch({ type: 'redo' })}
        />
      </PlaybackFooter>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 2 * TOUCH_TARGET_PT },
  wideButton: { flex: 1, paddingHorizontal: 0 },
});
