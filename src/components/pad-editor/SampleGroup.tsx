import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clearPad } from '@/src/actions/clearPad';
import { importSample } from '@/src/actions/importSample';
import { Button } from '@/src/components/primitives/Button';
import { CellGroup } from '@/src/components/primitives/CellGroup';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { useApp } from '@/src/hooks/useApp';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { SPACING } from '@/src/theme/tokens';

import { SampleCard } from './SampleCard';

type Props = { pad: PadAssignment; sample: Sample | undefined; onOpenLibrary(): void };

/** Shows what is on the pad, above the buttons that change it. */
export function SampleGroup({ pad, sample, onOpenLibrary }: Props): ReactElement {
  const app = useApp();
  const buttonProps = { isCompact: true, variant: 'plain', style: styles.button } as const;

  return (
    <CellGroup>
      {sample ? (
        <SampleCard key={sample.id} pad={pad} sample={sample} />
      ) : (
        <EmptyState
          icon="waveform"
          title="This pad is empty"
          message="Pick a sample from the library, or import a WAV, MP3 or OGG file."
        />
      )}
      <View style={styles.buttons}>
        <Button {...buttonProps} label="Library" icon="library" onPress={onOpenLibrary} />
        <Button
          {...buttonProps}
          label="Import"
          icon="import"
          onPress={() => importSample(app, pad.padIndex)}
        />
        {pad.sampleId !== null && (
          <Button
            {...buttonProps}
            label="Clear pad"
            icon="clear"
            onPress={() => clearPad(app, pad.padIndex)}
          />
        )}
      </View>
    </CellGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  button: { flexGrow: 1, minHeight: 52, paddingHorizontal: SPACING.xs },
});
