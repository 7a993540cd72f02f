import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useHaptics } from '@/src/hooks/useHaptics';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

import { ToolButton } from './ToolButton';

export type ToolTab<Value> = { value: Value; label: string; icon: IconName };

type Props<Value> = {
  tools: readonly ToolTab<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** The strip that selects which tool's panel an editing screen shows. */
export function ToolTabs<Value>({ tools, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();

  return (
    <View style={styles.strip}>
      <View accessibilityRole="tablist" style={styles.tabs}>
        {tools.map((tool) => (
          <ToolButton
            key={tool.label}
            label={tool.label}
            icon={tool.icon}
            isActive={tool.value === value}
            accessibilityRole="tab"
            aria-selected={tool.value === value}
            onPress={() => {
              playHaptic('tick');
              onChange(tool.value);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  tabs: {
    ...CONTENT_COLUMN,
    height: 56,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
}));
