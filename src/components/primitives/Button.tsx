import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { ButtonFrame, type ButtonProps } from './ButtonFrame';
import { Icon } from './Icon';

type Props = ButtonProps & {
  icon?: IconName;
  /** Uses the type size of a pill. */
  isCompact?: boolean;
};

export function Button({ icon, isCompact = false, style, ...buttonProps }: Props): ReactElement {
  return (
    <ButtonFrame
      {...buttonProps}
      renderContent={(color) => (
        <>
          {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
          <AppText
            variant={isCompact ? 'pill' : 'headline'}
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
            style={styles.label}>
            {buttonProps.label}
          </AppText>
        </>
      )}
      style={[isCompact ? styles.compact : styles.regular, style]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { minHeight: 48, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.tool },
  compact: { flexShrink: 1, paddingHorizontal: SPACING.md, borderRadius: RADIUS.group },
  label: { flexShrink: 1, textAlign: 'center' },
});
