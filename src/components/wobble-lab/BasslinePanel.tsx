import type { ReactElement } from 'react';

import { AppText } from '@/src/components/primitives/AppText';
import { Field } from '@/src/components/primitives/Field';
import { InputBox } from '@/src/components/primitives/InputBox';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { parseBassline } from '@/src/synth/bass/parseBassline';

const LABEL = 'Type a bassline';
const MAX_TEXT_LENGTH = 400;
const SYNTAX_HINT =
  'A word is a beat. “wuuub” is longer, “yoi-yoi” is faster, and a dot is a rest.';

const EXAMPLES = [
  'wub wub yoi-yoi wuuub',
  'graah yoi pew-pew',
  'dub dub . skree-skree',
  'yah yow tik-tik-tik voo',
].map((text) => ({ value: text, label: text }));

type Props = { text: string; onChangeText(text: string): void };

export function BasslinePanel({ text, onChangeText }: Props): ReactElement {
  return (
    <>
      <Field label={LABEL}>
        <InputBox
          accessibilityLabel={LABEL}
          autoCapitalize="none"
          maxLength={MAX_TEXT_LENGTH}
          placeholder="Spell it as it sounds"
          spellCheck={false}
          value={text}
          onChangeText={onChangeText}
        />
      </Field>
      <AppText accessibilityLiveRegion="polite" variant="subtitle" color="secondaryText">
        {getHint(text)}
      </AppText>
      <PillGroup label="Examples" options={EXAMPLES} value={text} onChange={onChangeText} />
    </>
  );
}

function getHint(text: string): string {
  const bassline = parseBassline(text);
  if (bassline?.isTruncated) {
    return 'That is more than four bars, so the end is left out.';
  }
  if (!bassline && text.trim() !== '') {
    return 'Spell a sound with the letters a to z, such as wub, yoi or grr.';
  }
  return SYNTAX_HINT;
}
