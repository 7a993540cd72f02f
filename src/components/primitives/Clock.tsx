import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorRole } from '@/constants/colorTokens';
import { formatClock } from '@/src/utils/formatters';

import { AppText } from './AppText';

/** Slower than the frame rate, so that the JS thread stays free for touches. */
const REFRESH_INTERVAL_MS = 70;

type Props = {
  isRunning: boolean;
  /** Polled while `isRunning`. */
  getTimeMs(): number;
  /** Shown while the clock is not running. */
  idleTimeMs?: number;
  color?: ColorRole;
  style?: StyleProp<TextStyle>;
};

export function Clock({ isRunning, getTimeMs, idleTimeMs = 0, color, style }: Props): ReactElement {
  const [runningTimeMs, setRunningTimeMs] = useState<number | null>(null);
  const refreshTime = useEffectEvent(() => setRunningTimeMs(getTimeMs()));

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      setRunningTimeMs(null);
    };
  }, [isRunning]);

  return (
    <AppText accessibilityRole="timer" variant="clock" color={color} style={style}>
      {formatClock(runningTimeMs ?? idleTimeMs)}
    </AppText>
  );
}
