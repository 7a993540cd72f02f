import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AppText } from '@/src/components/primitives/AppText';
import {
  PLAIN_CHARACTERS,
  WOBBLE_CHARACTERS,
  type BassCharacter,
  type BassRecipe,
} from '@/src/storage/records/bassRecipe';
import { isWobbleCharacter } from '@/src/synth/bass/characters';
import { findSoleCharacter } from '@/src/synth/bass/describeBass';
import { setCharacter } from '@/src/synth/bass/editRecipe';

import { buildTilePath, CurveTiles, type CurveTile } from './CurveTiles';
import { CHARACTER_OPTIONS } from './labOptions';

const WOBBLE_TILES = WOBBLE_CHARACTERS.map(createTile);
const PLAIN_TILES = PLAIN_CHARACTERS.map(createTile);

type Props = { recipe: BassRecipe; onChange(recipe: BassRecipe): void };

export function CharacterPanel({ recipe, onChange }: Props): ReactElement {
  const character = findSoleCharacter(recipe);
  const selectionProps = {
    value: character,
    onChange: (value: BassCharacter) => onChange(setCharacter(recipe, value)),
  };

  return (
    <>
      <AppText variant="subtitle" color="secondaryText">
        {character
          ? CHARACTER_OPTIONS[character].description
          : 'Choose one sound for the whole bassline.'}
      </AppText>
      <CurveTiles label="Wobbles" tiles={WOBBLE_TILES} columnCount={4} {...selectionProps} />
      <CurveTiles label="Plain basses" tiles={PLAIN_TILES} columnCount={6} {...selectionProps} />
    </>
  );
}

function createTile(character: BassCharacter): CurveTile<BassCharacter> {
  return {
    ...CHARACTER_OPTIONS[character],
    value: character,
    label: capitalize(character),
    path: buildTilePath(character, [isWobbleCharacter(character) ? '1/8' : '1/4']),
  };
}
