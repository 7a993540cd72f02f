import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { AppText } from '@/src/components/primitives/AppText';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { ProgressBar } from '@/src/components/primitives/ProgressBar';
import { useTaskResult, type Task } from '@/src/hooks/useTaskResult';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

const LOADING_LABEL = 'Opening the sound';

type Props<Value> = {
  title: string;
  /** Memoised. */
  task: Task<Value>;
  renderEditor(value: Value): ReactElement;
  onClose(): void;
};

/** Shows progress until `task` resolves and then renders the editor, or shows the task's error. */
export function SoundLoader<Value>({
  title,
  task,
  renderEditor,
  onClose,
}: Props<Value>): ReactElement {
  const { value, error, percent } = useTaskResult(task);
  if (value !== undefined) {
    return renderEditor(value);
  }

  return (
    <ModalScreen isDoneDisabled title={title} onCancel={onClose} onDone={onClose}>
      {error ? (
        <EmptyState
          icon="waveform"
          title={error.message}
          message={error.detail ?? 'Go back and try another sound.'}
        />
      ) : (
        <View style={styles.progress}>
          <AppText color="secondaryText" style={styles.label}>
            {LOADING_LABEL}
          </AppText>
          <ProgressBar label={LOADING_LABEL} percent={percent} />
        </View>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  progress: {
    ...CONTENT_COLUMN,
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  label: { textAlign: 'center' },
});
