import { startTransition, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ColorRole } from '@/constants/colorTokens';
import { AppText } from '@/src/components/primitives/AppText';
import { DISABLED_OPACITY, PRESSED_OPACITY, RADIUS } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

/** A player may rest a finger on the button and lift it on the beat. */
const MAX_PRESS_MS = 60_000;

type Props = {
  label: string;
  /** The background while the button's mode is active. */
  fill?: ColorRole | null;
  disabled?: boolean;
  onPress(): void;
  children: ReactNode;
};

/** Uses a gesture, because a `Pressable` ignores a tap while another finger is holding a pad. */
export function TransportButton({
  label,
  fill = null,
  disabled = false,
  onPress,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const [isPressed, setIsPressed] = useState(false);
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDuration(MAX_PRESS_MS)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => startTransition(() => setIsPressed(false)));
  const handleActivation = disabled ? undefined : () => onPress();

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityActions={[{ name: 'activate' }]}
        aria-disabled={disabled}
        style={[
          styles.button,
          { backgroundColor: colors[fill ?? 'control'] },
          isPressed && styles.pressed,
          disabled && styles.disabled,
        ]}
        onAccessibilityAction={handleActivation}
        onAccessibilityTap={handleActivation}>
        {children}
        <AppText variant="caption" color={fill ? 'onFill' : 'text'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.tool,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
