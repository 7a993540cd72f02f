import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteSequenceLayer, renameLayer, setLayerSetting } from '@/src/actions/editLayer';
import { PanelRow } from '@/src/components/editor-shared/ToolPanel';
import { Button } from '@/src/components/primitives/Button';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';
import { useHaptics } from '@/src/hooks/useHaptics';
import type { Layer, Sequence } from '@/src/storage/records/sequence';
import { SPACING } from '@/src/theme/tokens';

import { LiveSlider } from './LiveSlider';

const LAYER_SWITCHES = [
  { key: 'isMuted', label: 'Mute', icon: 'mute' },
  { key: 'isSolo', label: 'Solo', icon: 'solo' },
] as const;

type Props = { sequence: Sequence; layer: Layer };

export function LayerPanel({ sequence, layer }: Props): ReactElement {
  const app = useApp();
  const playHaptic = useHaptics();
  const address = { sequenceId: sequence.id, layerId: layer.id };

  return (
    <>
      <View style={styles.buttons}>
        {LAYER_SWITCHES.map(({ key, label, icon }) => (
          <Button
            key={key}
            isCompact
            label={label}
            icon={icon}
            variant={layer[key] ? 'primary' : 'neutral'}
            accessibilityRole="switch"
            aria-checked={layer[key] ?? false}
            style={styles.switch}
            onPress={() => {
              playHaptic('tick');
              setLayerSetting(app, address, key, !layer[key]);
            }}
          />
        ))}
        <IconButton
          label="Rename layer"
          icon="edit"
          onPress={() => void renameLayer(app, sequence.id, layer)}
        />
        <IconButton
          label="Delete layer"
          icon="delete"
          onPress={() => deleteSequenceLayer(app, sequence.id, layer)}
        />
      </View>
      <PanelRow>
        <LiveSlider
          label="Volume"
          sequence={sequence}
          value={layer.volume ?? 1}
          onEdit={(volume) => setLayerSetting(app, address, 'volume', volume)}
        />
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  switch: { flex: 1 },
});
