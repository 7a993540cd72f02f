import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IconName } from '@/constants/icons';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import { createId } from '@/src/utils/createId';
import { cleanName } from '@/src/utils/text';

export type DialogChoice<Value extends string = string> = {
  value: Value;
  label: string;
  /** A second line under the label. */
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
};

export type MenuItem = Omit<DialogChoice, 'value'> & { onSelect(): unknown };

type DialogText = { title: string; message?: string };
type AlertOptions = DialogText & { items?: readonly string[] };
type ConfirmOptions = AlertOptions & { confirmLabel: string; isDestructive?: boolean };
type ChoiceOptions<Value extends string> = DialogText & { choices: readonly DialogChoice<Value>[] };
type NameOptions = DialogText & { initialName: string; confirmLabel: string };

export type DialogRequest =
  | ({ kind: 'alert' } & AlertOptions)
  | ({ kind: 'confirm' } & ConfirmOptions)
  | ({ kind: 'choice' } & ChoiceOptions<string>)
  | ({ kind: 'name' } & NameOptions);

export type OpenDialog = DialogRequest & {
  id: string;
  /** Lets the same question be asked again, before this one's answer is submitted. */
  removeFromQueue(): void;
  /** Takes the chosen value, the typed name, `CONFIRMED`, or null for a dismissal. */
  submitAnswer(answer: string | null): void;
};

export const CONFIRMED = 'confirmed';

/** Dialogs show one at a time. Each promise resolves after its sheet has closed. */
export type DialogStore = StoreApi<{ queue: readonly OpenDialog[] }> & {
  showAlert(options: AlertOptions): Promise<void>;
  askConfirmation(options: ConfirmOptions): Promise<boolean>;
  /** Resolves with null when the user cancels. */
  askChoice<Value extends string>(options: ChoiceOptions<Value>): Promise<Value | null>;
  /** Runs the chosen item. Labels must be unique. */
  showMenu(title: string, items: readonly MenuItem[]): Promise<void>;
  /** Resolves with a clean name of 1 to 40 characters, or null when the user cancels. */
  askName(options: NameOptions): Promise<string | null>;
};

export function createDialogStore(): DialogStore {
  const store = createStore<{ queue: readonly OpenDialog[] }>(() => ({ queue: [] }));

  function openDialog(request: DialogRequest): Promise<string | null> {
    // A double tap asks twice before the sheet covers the button.
    const isDuplicate = store
      .getState()
      .queue.some(({ title, message }) => title === request.title && message === request.message);
    if (isDuplicate) {
      return Promise.resolve(null);
    }

    return new Promise((resolve) => {
      const id = createId();
      const removeFromQueue = (): void => {
        store.setState(({ queue }) => ({ queue: queue.filter((dialog) => dialog.id !== id) }));
      };
      const submitAnswer = (answer: string | null): void => {
        removeFromQueue();
        resolve(answer);
      };
      const newDialog = { ...request, id, removeFromQueue, submitAnswer };
      store.setState(({ queue }) => ({ queue: [...queue, newDialog] }));
    });
  }

  return {
    ...store,
    async showAlert(options) {
      await openDialog({ kind: 'alert', ...options });
    },
    async askConfirmation(options) {
      return (await openDialog({ kind: 'confirm', ...options })) === CONFIRMED;
    },
    async askChoice(options) {
      const answer = await openDialog({ kind: 'choice', ...options });
      return options.choices.find((choice) => choice.value === answer)?.value ?? null;
    },
    async showMenu(title, items) {
      const choices = items.map((item) => ({ ...item, value: item.label }));
      const answer = await openDialog({ kind: 'choice', title, choices });
      await items.find(({ label }) => label === answer)?.onSelect();
    },
    async askName(options) {
      const answer = await openDialog({ kind: 'name', ...options });
      return cleanName(answer ?? '', MAX_NAME_LENGTH) || null;
    },
  };
}
