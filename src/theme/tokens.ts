import type { TextStyle } from 'react-native';
import { Easing } from 'react-native-reanimated';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const RADIUS = { group: 10, tool: 12, card: 20, round: 999 } as const;

export const TOUCH_TARGET_PT = 44;
export const WIDE_WINDOW_PT = 768;
/** Keeps lists and forms readable in a wide window. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.35;

export const TYPOGRAPHY = {
  clock: { fontSize: 36, fontWeight: '300', fontVariant: ['tabular-nums'] },
  largeTitle: { fontSize: 34, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '600' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  subtitle: { fontSize: 14 },
  pill: { fontSize: 13, fontWeight: '600' },
  sectionHeading: { fontSize: 13, textTransform: 'uppercase' },
  caption: { fontSize: 11, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

/** Limits for the system's text size: text that can wrap grows more than text in a fixed frame. */
export const MAX_FONT_SCALE = { flowing: 1.6, fixed: 1.2 } as const;

/** Reanimated skips these animations when the system asks for reduced motion. */
export const MOTION = {
  quick: { duration: 180, easing: Easing.out(Easing.quad) },
  standard: { duration: 220, easing: Easing.inOut(Easing.quad) },
};
