import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Uses the type size of a pill. */
  isCompact?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'neutral',
  isCompact = false,
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'pill' : 'headline'}
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  regular: { minHeight: 48, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.tool },
  compact: { flexShrink: 1, paddingHorizontal: SPACING.md, borderRadius: RADIUS.group },
  label: { flexShrink: 1, textAlign: 'center' },
});
