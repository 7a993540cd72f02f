import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import type { ButtonVariant } from '@/src/components/primitives/ButtonFrame';
import { Field } from '@/src/components/primitives/Field';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { useHaptics } from '@/src/hooks/useHaptics';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { NOTE_NAMES, type MusicalKey, type NoteName } from '@/src/storage/records/musicalKey';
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
  const playHaptic = useHaptics();
  const selectedName = getNoteName(recipe.midiNote);
  const octave = getOctave(recipe.midiNote);
  const scaleNames = packKey ? listScaleNoteNames(packKey) : [];

  function getVariant(noteName: NoteName): ButtonVariant {
    if (noteName === selectedName) {
      return 'primary';
    }
    return scaleNames.includes(noteName) ? 'tinted' : 'neutral';
  }

  return (
    <>
      {packKey && (
        <AppText variant="subtitle" color="secondaryText">
          In tune with this pack: {scaleNames.join(', ')}
        </AppText>
      )}
      <View accessibilityRole="radiogroup" accessibilityLabel="Note" style={styles.notes}>
        {NOTE_NAMES.map((noteName) => (
          <Button
            key={noteName}
            label={noteName}
            variant={getVariant(noteName)}
            accessibilityRole="radio"
            aria-checked={noteName === selectedName}
            style={styles.note}
            onPress={() => {
              playHaptic('tick');
              onChange({ ...recipe, midiNote: getMidiNote(noteName, octave) });
            }}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 6 },
  note: { flexGrow: 1, flexBasis: '14%', paddingHorizontal: 0 },
});
