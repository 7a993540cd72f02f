import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { label: string; icon: IconName; isActive?: boolean };

/** An icon over a label. Siblings in a row share its width. */
export function ToolButton({
  label,
  icon,
  isActive = false,
  style,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.tool, isActive && styles.active, style]}
      {...touchableProps}>
      <Icon name={icon} color={isActive ? 'accentText' : 'text'} />
      <AppText
        variant="caption"
        color={isActive ? 'accentText' : 'secondaryText'}
        numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.tool,
  },
  active: { backgroundColor: colors.accentTint },
}));
