import type { ComponentProps, ReactElement } from 'react';

import { InputBox } from '@/src/components/primitives/InputBox';
import { createStylesHook } from '@/src/theme/createStylesHook';

type Props = ComponentProps<typeof InputBox> & { isInvalid: boolean };

export function SecondsInput({ isInvalid, ...inputProps }: Props): ReactElement {
  const styles = useStyles();

  return (
    <InputBox
      selectTextOnFocus
      inputMode="decimal"
      style={[styles.input, isInvalid && styles.invalid]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    paddingHorizontal: 0,
    borderWidth: 2,
    borderColor: colors.control,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  invalid: { borderColor: colors.danger },
}));
