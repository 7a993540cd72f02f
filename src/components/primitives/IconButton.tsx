import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH_TARGET_PT } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  /** The accessible name. */
  label: string;
  icon: IconName;
  variant?: ButtonVariant;
};

export function IconButton({
  label,
  icon,
  variant = 'neutral',
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}>
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
