import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SecondsInput } from '@/src/components/editor-shared/SecondsInput';
import { parseSecondsAsMs } from '@/src/components/editor-shared/secondsText';
import { formatFrameAsSeconds } from '@/src/components/editor-shared/viewport';
import { Field } from '@/src/components/primitives/Field';
import { convertFramesToMs, convertMsToFrames } from '@/src/synth/musicalTime';
import type { FrameBounds } from '@/src/synth/shape/chop';

type Props = FrameBounds & {
  label: string;
  frame: number;
  /** Called as soon as the typed text is within the bounds. */
  onChange(frame: number): void;
};

/** `frame` ties the text to a value, so that moving a handle replaces it. */
type TypedText = { text: string; frame: number };

/** A position that is typed in seconds. */
export function FrameField({ label, frame, minFrame, maxFrame, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState<TypedText | null>(null);
  const text = typed?.frame === frame ? typed.text : formatFrameAsSeconds(frame);
  const isInvalid = parseFrame(text) === null;
  const rangeHint = `Enter ${formatFrameAsSeconds(minFrame)} to ${formatFrameAsSeconds(maxFrame)}`;

  function parseFrame(secondsText: string): number | null {
    const timeMs = parseSecondsAsMs(secondsText);
    const isInRange =
      timeMs !== null &&
      timeMs >= convertFramesToMs(minFrame) &&
      timeMs <= convertFramesToMs(maxFrame);
    return isInRange ? clamp(convertMsToFrames(timeMs), minFrame, maxFrame) : null;
  }

  function handleChangeText(nextText: string): void {
    const typedFrame = parseFrame(nextText);
    setTyped({ text: nextText, frame: typedFrame ?? frame });
    if (typedFrame !== null) {
      onChange(typedFrame);
    }
  }

  return (
    <Field label={label} error={isInvalid ? rangeHint : null} style={styles.field}>
      <SecondsInput
        accessibilityLabel={label}
        isInvalid={isInvalid}
        value={text}
        onBlur={() => setTyped(null)}
        onChangeText={handleChangeText}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
