import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from '@/src/hooks/useHaptics';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { MOTION, RADIUS, SPACING } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_PT = 27;
const THUMB_TRAVEL_PT = 20;

type Props = {
  label: string;
  description?: string;
  isOn: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(isOn: boolean): void;
};

/** A label and a switch that form one control. */
export function Toggle({
  label,
  description,
  isOn,
  disabled,
  style,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, MOTION.quick) }],
  }));

  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={disabled}
      style={[styles.row, style]}
      onPress={() => {
        playHaptic('tick');
        onChange(!isOn);
      }}>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="subtitle" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  // With `flexGrow`, Yoga would widen the toggle until it pushed its siblings out of their row.
  labels: { flexShrink: 1, gap: 2 },
  track: {
    width: THUMB_PT + THUMB_TRAVEL_PT + 4,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_PT,
    height: THUMB_PT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onFill,
  },
}));
