import type { ReactElement } from 'react';

import { canSlide, setPadSlide } from '@/src/actions/setPadSlide';
import { Cell, CellGroup } from '@/src/components/primitives/CellGroup';
import { Field } from '@/src/components/primitives/Field';
import { PillGroup, type PillOption } from '@/src/components/primitives/PillGroup';
import { Slider } from '@/src/components/primitives/Slider';
import { Toggle } from '@/src/components/primitives/Toggle';
import { useApp } from '@/src/hooks/useApp';
import { usePads } from '@/src/hooks/useLibrary';
import { updatePad } from '@/src/state/currentPads';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import type { Choke } from '@/src/storage/records/sequence';

import { describeChoke } from './describeChoke';

const MODE_OPTIONS: PillOption<PadAssignment['mode']>[] = [
  { value: 'oneshot', label: 'One-shot' },
  { value: 'hold', label: 'Loop while held' },
];

const CHOKE_OPTIONS: PillOption<Choke | undefined>[] = [
  { value: undefined, label: 'Off' },
  { value: 'self', label: 'Itself' },
  { value: 'A', label: 'A', accessibilityLabel: 'Group A' },
  { value: 'B', label: 'B', accessibilityLabel: 'Group B' },
  { value: 'C', label: 'C', accessibilityLabel: 'Group C' },
  { value: 'D', label: 'D', accessibilityLabel: 'Group D' },
];

type Props = { pad: PadAssignment; sample: Sample };

export function PlaybackGroup({ pad, sample }: Props): ReactElement {
  const app = useApp();
  const pads = usePads();
  const { padIndex } = pad;
  const isSliding = pad.slideSampleIds !== undefined;

  function setMode(mode: PadAssignment['mode']): void {
    const slideSampleIds = mode === 'hold' ? pad.slideSampleIds : undefined;
    updatePad(app, padIndex, { mode, slideSampleIds });
  }

  return (
    <CellGroup title="Playback" footer={describeChoke(pad, pads)}>
      <Cell>
        <PillGroup label="Play mode" options={MODE_OPTIONS} value={pad.mode} onChange={setMode} />
      </Cell>
      <Cell>
        <Slider
          label="Gain"
          value={pad.gain}
          onCommit={(gain) => updatePad(app, padIndex, { gain })}
        />
      </Cell>
      {(isSliding || canSlide(sample)) && (
        <Cell>
          <Toggle
            label="Slide"
            description="Hold the pad and move your finger to change the wobble speed"
            isOn={isSliding}
            onChange={(isEnabled) => setPadSlide(app, padIndex, isEnabled)}
          />
        </Cell>
      )}
      <Cell>
        <Field label="Choke">
          <PillGroup
            label="Choke"
            options={CHOKE_OPTIONS}
            value={pad.choke}
            onChange={(choke) => updatePad(app, padIndex, { choke })}
          />
        </Field>
      </Cell>
    </CellGroup>
  );
}
