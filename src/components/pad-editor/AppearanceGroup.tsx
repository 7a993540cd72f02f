import type { ReactElement } from 'react';

import { Cell, CellGroup } from '@/src/components/primitives/CellGroup';
import { Field } from '@/src/components/primitives/Field';
import { InputBox } from '@/src/components/primitives/InputBox';
import { useApp } from '@/src/hooks/useApp';
import { updatePad } from '@/src/state/currentPads';
import { MAX_LABEL_LENGTH, type PadAssignment } from '@/src/storage/records/pack';
import { truncateText } from '@/src/utils/text';

import { ColorSwatches } from './ColorSwatches';

type Props = { pad: PadAssignment };

export function AppearanceGroup({ pad }: Props): ReactElement {
  const app = useApp();

  // The input's own `maxLength` counts UTF-16 code units, so it would count an emoji twice.
  function setLabel(text: string): void {
    updatePad(app, pad.padIndex, { label: truncateText(text, MAX_LABEL_LENGTH) });
  }

  return (
    <CellGroup title="Look">
      <Cell>
        <Field label={`Label (up to ${MAX_LABEL_LENGTH} characters)`}>
          <InputBox
            selectTextOnFocus
            accessibilityLabel="Label"
            autoCapitalize="words"
            value={pad.label}
            onChangeText={setLabel}
          />
        </Field>
      </Cell>
      <Cell>
        <ColorSwatches
          value={pad.color}
          onChange={(color) => updatePad(app, pad.padIndex, { color })}
        />
      </Cell>
    </CellGroup>
  );
}
