import { useState, type ReactElement } from 'react';

import type { SampleTags } from '@/src/audio/describeSample';
import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { Field } from '@/src/components/primitives/Field';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { Stepper } from '@/src/components/primitives/Stepper';
import { Toggle } from '@/src/components/primitives/Toggle';
import { listFamilyOptions } from '@/src/components/sample-library/familyOptions';
import { NotePills } from '@/src/components/sound/NotePills';
import { useCurrentBpm, useCurrentPack } from '@/src/hooks/useLibrary';
import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';

const FAMILY_OPTIONS = listFamilyOptions('None');

type Props = { initialTags: SampleTags; onClosed(tags: SampleTags): void };

export function TagsSheet({ initialTags, onClosed }: Props): ReactElement {
  const currentBpm = useCurrentBpm();
  const currentKey = useCurrentPack()?.key?.root ?? 'C';
  const [family, setFamily] = useState(initialTags.family);
  const [key, setKey] = useState(initialTags.key);
  const [bpm, setBpm] = useState(initialTags.bpm);

  return (
    <PanelSheet title="Family, key and tempo" onClosed={() => onClosed({ family, key, bpm })}>
      <Field label="Family">
        <PillGroup
          label="Family"
          columnCount={4}
          options={FAMILY_OPTIONS}
          value={family}
          onChange={setFamily}
        />
      </Field>
      <Toggle
        label="Has a key"
        isOn={key !== undefined}
        onChange={(hasKey) => setKey(hasKey ? currentKey : undefined)}
      />
      {key !== undefined && <NotePills label="Key" value={key} onChange={setKey} />}
      <Toggle
        label="Has a tempo"
        isOn={bpm !== undefined}
        onChange={(hasTempo) => setBpm(hasTempo ? currentBpm : undefined)}
      />
      {bpm !== undefined && (
        <Stepper
          allowsFraction
          label="Tempo"
          min={MIN_BPM}
          max={MAX_BPM}
          value={bpm}
          onChange={setBpm}
        />
      )}
    </PanelSheet>
  );
}
