import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { TitleBar } from '@/src/components/frames/TitleBar';
import { ToolTabs } from '@/src/components/primitives/ToolTabs';
import { useApp } from '@/src/hooks/useApp';
import type { Sequence } from '@/src/storage/records/sequence';
import { createStylesHook } from '@/src/theme/createStylesHook';

import { EditorFooter } from './EditorFooter';
import { EditorMenuButton, type EditorLinks } from './EditorMenuButton';
import { StepWorkspace } from './steps/StepWorkspace';
import { useStepFocus } from './steps/useStepFocus';
import { TimelineWorkspace } from './TimelineWorkspace';
import { TOOL_TABS, type ToolName } from './toolTabs';
import { useEditorPlayback } from './useEditorPlayback';
import { useTrimForm } from './useTrimForm';

type Props = EditorLinks & {
  sequence: Sequence;
  /** With it the editor is a modal screen. Without it, it is a pane that fills its parent. */
  onClose?(): void;
};

/** The whole editor. Its state belongs to one sequence, so give it the sequence's id as `key`. */
export function SequenceEditor({ sequence, onClose, ...links }: Props): ReactElement {
  const { toasts } = useApp();
  const styles = useStyles();
  const [tool, setTool] = useState<ToolName>(sequence.layers.length === 0 ? 'steps' : 'trim');
  const trimForm = useTrimForm(sequence.lengthMs);
  const stepFocus = useStepFocus(sequence, trimForm.selection);
  const playback = useEditorPlayback(sequence, tool, trimForm);

  /** Returns whether the typed values can be used. If not, it shows the field that is wrong. */
  function submitTrimForm(): boolean {
    if (trimForm.isValid) {
      Keyboard.dismiss();
    } else {
      setTool('trim');
      toasts.showToast('Correct the marked field first');
    }
    return trimForm.isValid;
  }

  const commandProps = { sequence, trimForm, submitTrimForm };
  const menuButton = <EditorMenuButton {...commandProps} {...links} />;
  const content = (
    <>
      {tool === 'steps' ? (
        <StepWorkspace sequence={sequence} focus={stepFocus} playback={playback} />
      ) : (
        <TimelineWorkspace
          sequence={sequence}
          tool={tool}
          trimForm={trimForm}
          playback={playback}
          onToolChange={setTool}
        />
      )}
      <ToolTabs tools={TOOL_TABS} value={tool} onChange={setTool} />
      <EditorFooter {...commandProps} playback={playback} />
    </>
  );

  if (onClose) {
    return (
      <ModalScreen title={sequence.name} leadingButton={menuButton} onDone={onClose}>
        {content}
      </ModalScreen>
    );
  }
  return (
    <View style={styles.pane}>
      <TitleBar title={sequence.name} leadingButton={menuButton} />
      {content}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pane: { flex: 1, backgroundColor: colors.surface },
}));
