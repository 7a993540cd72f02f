import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/colorTokens';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type TextVariant = keyof typeof TYPOGRAPHY;

const FIXED_FRAME_VARIANTS: readonly TextVariant[] = ['clock', 'largeTitle', 'pill', 'caption'];

type Props = TextProps & { variant?: TextVariant; color?: ColorRole };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const isFixedFrame = FIXED_FRAME_VARIANTS.includes(variant);

  return (
    <Text
      maxFontSizeMultiplier={isFixedFrame ? MAX_FONT_SCALE.fixed : MAX_FONT_SCALE.flowing}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
