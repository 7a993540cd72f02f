import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { ToolButton } from '@/src/components/primitives/ToolButton';
import { GridPills } from '@/src/components/timing/GridPills';
import { LengthSheet } from '@/src/components/timing/LengthSheet';
import { QuantiseSheet } from '@/src/components/timing/QuantiseSheet';
import { TempoSheet } from '@/src/components/timing/TempoSheet';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useCurrentBpm } from '@/src/hooks/useLibrary';
import { useSetting } from '@/src/hooks/useSetting';
import type { Grid } from '@/src/storage/records/sequence';
import { SPACING } from '@/src/theme/tokens';
import { formatBpm, formatCount } from '@/src/utils/formatters';

const ROLL_GRIDS: readonly Grid[] = ['1/8', '1/8T', '1/16', '1/16T', '1/32'];

type Props = { isEditing: boolean; onEditingChange(isEditing: boolean): void };

/** The row of timing tools and modes that accompanies the grid. */
export function PadTools({ isEditing, onEditingChange }: Props): ReactElement {
  const bpm = useCurrentBpm();
  const [isMetronomeEnabled, setIsMetronomeEnabled] = useSetting('isMetronomeEnabled');
  const [isCountInEnabled, setIsCountInEnabled] = useSetting('isCountInEnabled');
  const [isRollEnabled, setIsRollEnabled] = useSetting('isRollEnabled');
  const [rollGrid, setRollGrid] = useSetting('rollGrid');
  const [takeBarCount] = useSetting('takeBarCount');
  const [recordGrid] = useSetting('recordGrid');
  const [openSheet, setOpenSheet] = useState<'tempo' | 'length' | 'quantise' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const lengthText = takeBarCount === null ? null : formatCount(takeBarCount, 'bar');

  return (
    <View style={styles.tools}>
      {isRollEnabled && (
        <GridPills label="Roll rate" grids={ROLL_GRIDS} value={rollGrid} onChange={setRollGrid} />
      )}
      <View style={styles.row}>
        <ToolButton
          label={String(bpm)}
          accessibilityLabel={`Tempo, ${formatBpm(bpm)}`}
          icon="tempo"
          onPress={() => setOpenSheet('tempo')}
        />
        <ModeSwitch
          label="Click"
          accessibilityLabel="Metronome click"
          icon="metronome"
          isOn={isMetronomeEnabled}
          onChange={setIsMetronomeEnabled}
        />
        <ModeSwitch
          label="Count-in"
          icon="countIn"
          isOn={isCountInEnabled}
          onChange={setIsCountInEnabled}
        />
        <ToolButton
          label={lengthText ?? 'Length'}
          accessibilityLabel={`Length, ${lengthText ?? 'free'}`}
          icon="ruler"
          isActive={takeBarCount !== null}
          onPress={() => setOpenSheet('length')}
        />
        <ToolButton
          label={recordGrid ?? 'Quantise'}
          accessibilityLabel={`Quantise, ${recordGrid ?? 'off'}`}
          icon="quantise"
          isActive={recordGrid !== null}
          onPress={() => setOpenSheet('quantise')}
        />
        <ModeSwitch label="Roll" icon="roll" isOn={isRollEnabled} onChange={setIsRollEnabled} />
        <ModeSwitch
          label="Edit"
          accessibilityLabel="Edit pads"
          icon="edit"
          isOn={isEditing}
          onChange={onEditingChange}
        />
      </View>
      {openSheet === 'tempo' && <TempoSheet onClosed={closeSheet} />}
      {openSheet === 'length' && <LengthSheet onClosed={closeSheet} />}
      {openSheet === 'quantise' && <QuantiseSheet onClosed={closeSheet} />}
    </View>
  );
}

type ModeSwitchProps = {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

function ModeSwitch({ isOn, onChange, ...toolProps }: ModeSwitchProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <ToolButton
      {...toolProps}
      accessibilityRole="switch"
      aria-checked={isOn}
      isActive={isOn}
      onPress={() => {
        playHaptic('tick');
        onChange(!isOn);
      }}
    />
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: 2 },
});
