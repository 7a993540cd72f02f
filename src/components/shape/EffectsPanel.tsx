import { capitalize, omit } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { PillGroup } from '@/src/components/primitives/PillGroup';
import { Slider } from '@/src/components/primitives/Slider';
import {
  EFFECT_NAMES,
  EFFECT_PRESETS,
  type Effect,
  type EffectName,
} from '@/src/storage/records/shapeRecipe';

import { EffectTabs } from './EffectTabs';
import type { ShapePanelProps } from './panelProps';

const INITIAL_AMOUNT = 0.5;

export function EffectsPanel({ recipe: { effects }, onChange }: ShapePanelProps): ReactElement {
  const [name, setName] = useState<EffectName>(
    EFFECT_NAMES.find((effectName) => effects[effectName]) ?? 'filter',
  );
  const { preset = null, amount = INITIAL_AMOUNT } = effects[name] ?? {};
  const options = [null, ...EFFECT_PRESETS[name]].map((value) => ({
    value,
    label: capitalize(value ?? 'off'),
  }));

  function setEffect(nextPreset: Effect['preset'] | null, nextAmount: number): void {
    const effect = nextPreset && { [name]: { preset: nextPreset, amount: nextAmount } };
    onChange({ effects: { ...omit(effects, [name]), ...effect } });
  }

  return (
    <>
      <EffectTabs effects={effects} value={name} onChange={setName} />
      <PillGroup
        label={`${capitalize(name)} presets`}
        options={options}
        value={preset}
        onChange={(nextPreset) => setEffect(nextPreset, amount)}
      />
      <Slider
        label="Amount"
        value={amount}
        disabled={preset === null}
        onCommit={(nextAmount) => setEffect(preset, nextAmount)}
      />
    </>
  );
}
