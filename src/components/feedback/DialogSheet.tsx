import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/src/components/primitives/BottomSheet';
import { Button } from '@/src/components/primitives/Button';
import { Field } from '@/src/components/primitives/Field';
import { InputBox } from '@/src/components/primitives/InputBox';
import { ListRow } from '@/src/components/primitives/ListRow';
import { waitForModalDismissal } from '@/src/components/primitives/modalDismissal';
import { Separator } from '@/src/components/primitives/Separator';
import { CONFIRMED, type OpenDialog } from '@/src/state/dialogStore';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import { SPACING } from '@/src/theme/tokens';
import { countCharacters } from '@/src/utils/text';

type Props = { dialog: OpenDialog };

export function DialogSheet({ dialog }: Props): ReactElement {
  const initialName = dialog.kind === 'name' ? dialog.initialName : '';
  const [name, setName] = useState(initialName);
  /** Undefined until a button is pressed. */
  const [answer, setAnswer] = useState<string | null>();
  const nameError = dialog.kind === 'name' ? findNameError(name) : null;

  function confirmDialog(): void {
    if (nameError === null) {
      setAnswer(dialog.kind === 'name' ? name : CONFIRMED);
    }
  }

  async function closeDialog(): Promise<void> {
    dialog.removeFromQueue();
    await waitForModalDismissal();
    dialog.submitAnswer(answer ?? null);
  }

  const footer = (
    <>
      <Button
        label={dialog.kind === 'alert' ? 'OK' : 'Cancel'}
        style={styles.button}
        onPress={() => setAnswer(null)}
      />
      {'confirmLabel' in dialog && (
        <Button
          label={dialog.confirmLabel}
          variant={dialog.kind === 'confirm' && dialog.isDestructive ? 'destructive' : 'primary'}
          disabled={nameError !== null}
          style={styles.button}
          onPress={confirmDialog}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      title={dialog.title}
      message={dialog.message}
      footer={footer}
      closesOnBackdrop={name === initialName}
      isClosing={answer !== undefined}
      onClosed={() => void closeDialog()}>
      {'items' in dialog &&
        dialog.items?.map((item, index) => (
          <Fragment key={index}>
            <Separator />
            <ListRow title={item} />
          </Fragment>
        ))}
      {dialog.kind === 'choice' &&
        dialog.choices.map((choice) => (
          <Fragment key={choice.value}>
            <Separator />
            <ListRow
              title={choice.label}
              subtitle={choice.description}
              icon={choice.icon}
              isDestructive={choice.isDestructive}
              accessibilityLabel={choice.label}
              accessibilityHint={choice.description}
              onPress={() => setAnswer(choice.value)}
            />
          </Fragment>
        ))}
      {dialog.kind === 'name' && (
        <View style={styles.form}>
          <Field label="Name" error={nameError}>
            <InputBox
              autoFocus
              selectTextOnFocus
              accessibilityLabel="Name"
              value={name}
              onChangeText={setName}
              onSubmitEditing={confirmDialog}
            />
          </Field>
        </View>
      )}
    </BottomSheet>
  );
}

function findNameError(name: string): string | null {
  const characterCount = countCharacters(name.trim());
  if (characterCount === 0) {
    return 'Enter a name';
  }
  return characterCount > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : null;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%' },
  form: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
