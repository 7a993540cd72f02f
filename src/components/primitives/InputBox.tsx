import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook } from '@/src/theme/createStylesHook';
import { MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_PT, TYPOGRAPHY } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = TextInputProps & { accessibilityLabel: string };

/** A themed text input with no visible label. */
export function InputBox({ style, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();

  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
      placeholderTextColor={colors.placeholder}
      returnKeyType="done"
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...TYPOGRAPHY.body,
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.group,
    backgroundColor: colors.control,
    color: colors.text,
  },
}));
