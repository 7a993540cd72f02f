import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Slider } from '@/src/components/primitives/Slider';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { setVowel } from '@/src/synth/bass/editRecipe';
import type { Tone } from '@/src/synth/bass/patches/patch';
import { VOWELS } from '@/src/synth/bass/vowels';
import { formatPercent } from '@/src/utils/formatters';

/** `words` say what a control does to the sound, from 0 to 1. */
const AMOUNT_CONTROLS = [
  { name: 'growl', label: 'Growl', words: ['Smooth', 'Buzzy', 'Rough', 'Snarling'] },
  { name: 'drive', label: 'Drive', words: ['Clean', 'Warm', 'Crunchy', 'Distorted'] },
  { name: 'sub', label: 'Sub', words: ['Thin', 'Light', 'Heavy', 'All rumble'] },
] as const;

type Props = { recipe: BassRecipe; onChange(recipe: BassRecipe, control: keyof Tone): void };

export function TonePanel({ recipe, onChange }: Props): ReactElement {
  return (
    <View>
      <Slider
        label="Vowel"
        value={recipe.vowel}
        formatValue={(vowel) => `“${pickNearestWord(Object.keys(VOWELS), vowel)}”`}
        onChange={(vowel) => onChange(setVowel(recipe, vowel), 'vowel')}
      />
      {AMOUNT_CONTROLS.map(({ name, label, words }) => (
        <Slider
          key={name}
          label={label}
          value={recipe[name]}
          formatValue={(value) => `${pickNearestWord(words, value)} · ${formatPercent(value)}`}
          onChange={(value) => onChange({ ...recipe, [name]: value }, name)}
        />
      ))}
    </View>
  );
}

function pickNearestWord(words: readonly string[], fraction: number): string {
  return words[Math.round(fraction * (words.length - 1))];
}
