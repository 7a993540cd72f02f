import type { ColorRole } from '@/constants/colorTokens';

export const BUTTON_VARIANTS = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  tinted: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'control', foreground: 'text' },
  destructive: { background: 'dangerFill', foreground: 'onFill' },
  plain: { background: null, foreground: 'accentText' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
