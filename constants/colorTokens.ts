export const LIGHT_COLORS = {
  screen: '#FFFFFF',
  /** Behind grouped cells. */
  canvas: '#F2F2F7',
  /** Sheets, cards and cells. */
  surface: '#FFFFFF',
  /** Behind waveforms and step grids. */
  inset: '#F2F2F7',
  /** Inputs, pills and steppers. */
  control: '#E5E5EA',
  separator: '#C6C6C8',
  text: '#000000',
  secondaryText: '#6C6C70',
  /** Secondary text on `control`. */
  placeholder: '#636366',
  accent: '#007AFF',
  accentText: '#005FC7',
  /** Behind `onFill` text. */
  accentFill: '#0069DB',
  accentTint: '#E0EFFF',
  danger: '#FF3B30',
  dangerText: '#C90014',
  dangerFill: '#D70015',
  successText: '#1B7331',
  warningText: '#9A4A00',
  selection: '#FFCC00',
  onFill: '#FFFFFF',
  /** Text on a pad colour or on `selection`. */
  onBright: '#000000',
  track: '#D1D1D6',
  /** Covers the audio outside a selection. */
  selectionScrim: 'rgba(255, 255, 255, 0.62)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  toast: '#1C1C1E',
};

export type ColorTokens = typeof LIGHT_COLORS;
export type ColorRole = keyof ColorTokens;

export const DARK_COLORS: ColorTokens = {
  screen: '#000000',
  canvas: '#000000',
  surface: '#1C1C1E',
  inset: '#121214',
  control: '#2C2C2E',
  separator: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  placeholder: '#A1A1A8',
  accent: '#0A84FF',
  accentText: '#5AA9FF',
  accentFill: '#0A6FDB',
  accentTint: '#16304D',
  danger: '#FF453A',
  dangerText: '#FF7B73',
  dangerFill: '#D70015',
  successText: '#30D158',
  warningText: '#FFB340',
  selection: '#FFD60A',
  onFill: '#FFFFFF',
  onBright: '#000000',
  track: '#48484A',
  selectionScrim: 'rgba(0, 0, 0, 0.55)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  toast: '#3A3A3C',
};
