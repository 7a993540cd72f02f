import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { ButtonFrame, type ButtonProps } from './ButtonFrame';
import { Icon } from './Icon';

type Props = ButtonProps & { icon: IconName };

export function IconButton({ icon, style, ...buttonProps }: Props): ReactElement {
  return (
    <ButtonFrame
      {...buttonProps}
      renderContent={(color) => <Icon name={icon} color={color} />}
      style={[styles.round, style]}
    />
  );
}

const styles = StyleSheet.create({
  round: { width: TOUCH_TARGET_PT, height: TOUCH_TARGET_PT, borderRadius: RADIUS.round },
});
