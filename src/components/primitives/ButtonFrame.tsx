import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/colorTokens';
import { useColors } from '@/src/theme/useColors';

import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  tinted: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'control', foreground: 'text' },
  destructive: { background: 'dangerFill', foreground: 'onFill' },
  plain: { background: null, foreground: 'accentText' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

export type ButtonVariant = keyof typeof VARIANTS;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  /** The default accessible name. */
  label: string;
  variant?: ButtonVariant;
};

type Props = ButtonProps & { renderContent(color: ColorRole): ReactNode };

/** What `Button` and `IconButton` share: a name, a variant's colours and centred content. */
export function ButtonFrame({
  label,
  variant = 'neutral',
  renderContent,
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.frame, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}>
      {renderContent(foreground)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
