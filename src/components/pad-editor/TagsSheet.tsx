import { useState, type ReactElement } from 'react';

import type { SampleTags } from '@/src/audio/describeSample';
import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { Field } from '@/src/components/primitives/Field';
import { PillGroup, type PillOption } from '@/src/components/primitives/PillGroup';
import { Stepper } from '@/src/components/primitives/Stepper';
import { Toggle } from '@/src/components/primitives/Toggle';
import { listFamilyOptions } from '@/src/components/sample-library/familyOptions';
import { useCurrentBpm, useCurrentPack } from '@/src/hooks/useLibrary';
import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';
import { NOTE_NAMES, type NoteName } from '@/src/storage/records/musicalKey';

const FAMILY_OPTIONS = listFamilyOptions('None');

const KEY_OPTIONS: PillOption<NoteName>[] = NOTE_NAMES.map((noteName) => ({
  value: noteName,
  label: noteName,
  accessibilityLabel: noteName.replace('#', ' sharp'),
}));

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
          layout="wrap"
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
      {key !== undefined && (
        <PillGroup label="Key" layout="wrap" options={KEY_OPTIONS} value={key} onChange={setKey} />
      )}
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
