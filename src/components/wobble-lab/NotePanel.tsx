import type { ReactElement } from 'react';

import { AppText } from '@/src/components/primitives/AppText';
import { Field } from '@/src/components/primitives/Field';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { NotePills } from '@/src/components/sound/NotePills';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import type { MusicalKey } from '@/src/storage/records/musicalKey';
import { getMidiNote, getNoteName, getOctave, listScaleNoteNames } from '@/src/synth/notes';

const OCTAVE_OPTIONS = [
  { value: 1, label: 'Deep' },
  { value: 2, label: 'Middle' },
  { value: 3, label: 'High' },
];

type Props = {
  recipe: BassRecipe;
  packKey: MusicalKey | undefined;
  onChange(recipe: BassRecipe): void;
};

export function NotePanel({ recipe, packKey, onChange }: Props): ReactElement {
  const selectedName = getNoteName(recipe.midiNote);
  const octave = getOctave(recipe.midiNote);
  const scaleNames = packKey ? listScaleNoteNames(packKey) : [];

  return (
    <>
      {packKey && (
        <AppText variant="subtitle" color="secondaryText">
          In tune with this pack: {scaleNames.join(', ')}
        </AppText>
      )}
      <NotePills
        label="Note"
        value={selectedName}
        suggestedNames={scaleNames}
        onChange={(noteName) => onChange({ ...recipe, midiNote: getMidiNote(noteName, octave) })}
      />
      <Field label="Octave">
        <PillGroup
          label="Octave"
          options={OCTAVE_OPTIONS}
          value={octave}
          onChange={(value) => onChange({ ...recipe, midiNote: getMidiNote(selectedName, value) })}
        />
      </Field>
    </>
  );
}
