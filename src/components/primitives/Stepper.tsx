import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/src/hooks/useHaptics';
import { SPACING } from '@/src/theme/tokens';
import { parseDecimal } from '@/src/utils/text';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type Props = {
  /** The accessible name of the text field. */
  label: string;
  value: number;
  min: number;
  max: number;
  allowsFraction?: boolean;
  /** Called as soon as the typed text is a valid value. */
  onChange(value: number): void;
  /** With it, invalid text and its error stay on screen after the field loses focus. */
  onValidityChange?(isValid: boolean): void;
};

/** A typed number between a minus and a plus button. */
export function Stepper({
  label,
  value,
  min,
  max,
  allowsFraction = false,
  onChange,
  onValidityChange,
}: Props): ReactElement {
  const playHaptic = useHaptics();
  const [draft, setDraft] = useState<string | null>(null);
  const isInvalid = draft !== null && parseValue(draft) === null;

  function parseValue(text: string): number | null {
    const parsed = parseDecimal(text);
    const isInRange = parsed !== null && parsed >= min && parsed <= max;
    return isInRange && (allowsFraction || Number.isInteger(parsed)) ? parsed : null;
  }

  function handleChangeText(text: string): void {
    setDraft(text);
    const typedValue = parseValue(text);
    onValidityChange?.(typedValue !== null);
    if (typedValue !== null) {
      onChange(typedValue);
    }
  }

  function stepTo(nextValue: number): void {
    playHaptic('tick');
    setDraft(null);
    onValidityChange?.(true);
    onChange(clamp(nextValue, min, max));
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          label={`Decrease ${label}`}
          icon="remove"
          disabled={value <= min}
          onPress={() => stepTo(Math.ceil(value) - 1)}
        />
        <InputBox
          selectTextOnFocus
          accessibilityLabel={label}
          inputMode={allowsFraction ? 'decimal' : 'numeric'}
          style={[styles.input, allowsFraction && styles.wideInput]}
          value={draft ?? String(value)}
          onBlur={() => setDraft(isInvalid && onValidityChange ? draft : null)}
          onChangeText={handleChangeText}
        />
        <IconButton
          label={`Increase ${label}`}
          icon="add"
          disabled={value >= max}
          onPress={() => stepTo(Math.floor(value) + 1)}
        />
      </View>
      {isInvalid && (
        <AppText accessibilityRole="alert" variant="pill" color="dangerText">
          Enter {min} to {max}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    width: 48,
    paddingHorizontal: 0,
    backgroundColor: 'transparent',
    fontWeight: '600',
    textAlign: 'center',
  },
  wideInput: { width: 72 },
});
