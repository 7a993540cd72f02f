import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecondsInput } from '@/src/components/editor-shared/SecondsInput';
import { AppText } from '@/src/components/primitives/AppText';
import { Field } from '@/src/components/primitives/Field';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { Stepper } from '@/src/components/primitives/Stepper';
import { Toggle } from '@/src/components/primitives/Toggle';
import { MAX_LOOP_COUNT } from '@/src/storage/records/exportRecord';
import { MAX_FONT_SCALE, SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import type { TrimForm } from '../useTrimForm';

const TIME_FIELDS = [
  { edge: 'startMs', label: 'Start (s)', accessibilityLabel: 'Selection start' },
  { edge: 'endMs', label: 'End (s)', accessibilityLabel: 'Selection end' },
] as const;

const SNAP_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'beat', label: 'Beat' },
  { value: 'bar', label: 'Bar' },
] as const;

/** Three touch targets and the gaps between them. */
const SNAP_MIN_WIDTH_PT = 148;

type Props = { form: TrimForm };

export const TrimPanel = memo(function TrimPanel({ form }: Props): ReactElement {
  const { error, setIsLoopCountValid } = form;

  // The stepper's invalid text goes when it unmounts.
  useEffect(() => () => setIsLoopCountValid(true), [setIsLoopCountValid]);

  return (
    <>
      <View style={styles.row}>
        {TIME_FIELDS.map(({ edge, label, accessibilityLabel }) => (
          <Field key={edge} label={label} style={styles.timeField}>
            <SecondsInput
              accessibilityLabel={accessibilityLabel}
              accessibilityHint="In seconds"
              isInvalid={error?.edge === edge}
              value={form.texts[edge]}
              onChangeText={(text) => form.setTimeText(edge, text)}
            />
          </Field>
        ))}
        <Field label="Snap" style={styles.snapField}>
          <PillGroup
            label="Snap the handles"
            options={SNAP_OPTIONS}
            value={form.snapUnit}
            onChange={form.setSnapUnit}
          />
        </Field>
      </View>
      {error && (
        <AppText
          accessibilityRole="alert"
          accessibilityLiveRegion="polite"
          variant="pill"
          color="dangerText">
          {error.message}
        </AppText>
      )}
      <View style={styles.row}>
        <Toggle label="Loop" isOn={form.isLoopOn} onChange={form.setIsLoopOn} />
        <View aria-hidden style={styles.stepperLabel}>
          <AppText
            variant="subtitle"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
            numberOfLines={1}>
            Times
          </AppText>
        </View>
        <Stepper
          label="Repeat count"
          value={form.loopCount}
          min={1}
          max={MAX_LOOP_COUNT}
          onChange={form.setLoopCount}
          onValidityChange={setIsLoopCountValid}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  timeField: { flex: 1 },
  snapField: { flex: 1, minWidth: SNAP_MIN_WIDTH_PT },
  stepperLabel: {
    flex: 1,
    height: TOUCH_TARGET_PT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
