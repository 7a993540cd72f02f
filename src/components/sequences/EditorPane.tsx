import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SequenceEditor } from '@/src/components/editor/SequenceEditor';
import { ShowsToastsContext } from '@/src/components/feedback/ToastArea';

type Props = Omit<ComponentProps<typeof SequenceEditor>, 'onClose'>;

/** Unmounts the editor behind other screens, where it would mix waveforms for every take. */
export function EditorPane(props: Props): ReactElement | null {
  if (!useIsFocused()) {
    return null;
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView edges={['top', 'right']} style={styles.fill}>
        {/* The header of the list beside it shows the toasts. */}
        <ShowsToastsContext value={false}>
          <SequenceEditor key={props.sequence.id} {...props} />
        </ShowsToastsContext>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
