import type { ViewProps } from 'react-native';

type AdjustableOptions = {
  label: string;
  /** Position in the control's range, from 0 to 1. */
  fraction: number;
  valueText: string;
  onStep(direction: 1 | -1): void;
};

/** The props with which a screen reader speaks and adjusts a slider or a handle. */
export function createAdjustableProps(options: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: options.label,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      options.onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    // Native accessibility values are integers.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(options.fraction * 100),
    'aria-valuetext': options.valueText,
  };
}
