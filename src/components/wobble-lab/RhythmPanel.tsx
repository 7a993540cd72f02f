import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { Field } from '@/src/components/primitives/Field';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { formatBeatCount } from '@/src/components/sound/formatBeatCount';
import {
  hasSoundingBeat,
  WOBBLE_RATES,
  type BassRecipe,
  type BeatRate,
} from '@/src/storage/records/bassRecipe';
import { setAllRates, setBeatCount, setBeatRate } from '@/src/synth/bass/editRecipe';
import { PATTERN_BEAT_COUNTS } from '@/src/synth/bass/parseBassline';
import { SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { buildTilePath, CurveTiles } from './CurveTiles';
import { RATE_OPTIONS } from './labOptions';

const HOLD_ARROW_PATH = 'M2 7h24V3l8 5-8 5V9H2z';

const RATE_TILES = ([...WOBBLE_RATES, 'hold', 'rest'] as const).map((rate) => ({
  ...RATE_OPTIONS[rate],
  value: rate,
  path: rate === 'hold' ? HOLD_ARROW_PATH : buildTilePath('classic', [rate]),
}));

const LENGTH_OPTIONS = PATTERN_BEAT_COUNTS.map((beatCount) => ({
  value: beatCount,
  label: formatBeatCount(beatCount),
}));

type Props = {
  recipe: BassRecipe;
  /** Null applies a rate to every beat. */
  beatIndex: number | null;
  onSelectAllBeats(): void;
  onChange(recipe: BassRecipe): void;
};

export function RhythmPanel({
  recipe,
  beatIndex,
  onSelectAllBeats,
  onChange,
}: Props): ReactElement {
  const selectedBeats = beatIndex === null ? recipe.beats : [recipe.beats[beatIndex]];
  const rates = uniq(selectedBeats.map((beat) => beat.rate));
  const applyRate = (rate: BeatRate): BassRecipe =>
    beatIndex === null ? setAllRates(recipe, rate) : setBeatRate(recipe, beatIndex, rate);
  const tiles = RATE_TILES.map((tile) => ({
    ...tile,
    isDisabled: !hasSoundingBeat(applyRate(tile.value).beats),
  }));

  return (
    <>
      <View style={styles.heading}>
        <View accessible accessibilityLiveRegion="polite" style={styles.headingText}>
          <AppText variant="subtitle">
            {beatIndex === null ? 'Speed of every beat' : `Speed of beat ${beatIndex + 1}`}
          </AppText>
          <AppText variant="subtitle" color="secondaryText">
            {beatIndex === null
              ? 'Tap a beat above to change only that one.'
              : RATE_OPTIONS[rates[0]].description}
          </AppText>
        </View>
        {beatIndex !== null && (
          <Button isCompact label="All beats" variant="tinted" onPress={onSelectAllBeats} />
        )}
      </View>
      <CurveTiles
        label="Speed"
        tiles={tiles}
        columnCount={5}
        value={rates.length === 1 ? rates[0] : null}
        onChange={(rate) => onChange(applyRate(rate))}
      />
      <Field label="Length">
        <PillGroup
          label="Length"
          options={LENGTH_OPTIONS}
          value={recipe.beats.length}
          onChange={(beatCount) => onChange(setBeatCount(recipe, beatCount))}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  headingText: { flex: 1, gap: 2 },
});
