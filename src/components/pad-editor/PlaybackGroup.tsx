import type { ReactElement } from 'react';

import { canSlide, setPadSlide } from '@/src/actions/setPadSlide';
import { Cell, CellGroup } from '@/src/components/primitives/CellGroup';
import { PillGroup, type PillOption } from '@/src/components/primitives/PillGroup';
import { Slider } from '@/src/components/primitives/Slider';
import { Toggle } from '@/src/components/primitives/Toggle';
import { useApp } from '@/src/hooks/useApp';
import { updatePad } from '@/src/state/currentPads';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';

const MODE_OPTIONS: PillOption<PadAssignment['mode']>[] = [
  { value: 'oneshot', label: 'One-shot' },
  { value: 'hold', label: 'Loop while held' },
];

type Props = { pad: PadAssignment; sample: Sample };

export function PlaybackGroup({ pad, sample }: Props): ReactElement {
  const app = useApp();
  const { padIndex } = pad;
  const isSliding = pad.slideSampleIds !== undefined;

  function setMode(mode: PadAssignment['mode']): void {
    const slideSampleIds = mode === 'hold' ? pad.slideSampleIds : undefined;
    updatePad(app, padIndex, { mode, slideSampleIds });
  }

  return (
    <CellGroup title="Playback">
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
    </CellGroup>
  );
}
