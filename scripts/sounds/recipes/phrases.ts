export type Phrase = {
  text: string;
  /** A Flite voice: `rms` and `awb` are low, `slt` is high. */
  voice: 'rms' | 'awb' | 'slt';
  /** Scales the duration of every phoneme. */
  stretch: number;
  /** Mean pitch. Defaults to the voice's own; `rms` ignores it. */
  pitchHz?: number;
};

/** The spoken phrases, keyed by the name of their stem file. */
export const PHRASES = {
  'bring-the-bass': { text: 'bring the base!', voice: 'rms', stretch: 0.8 },
  drop: { text: 'drop!', voice: 'awb', stretch: 1, pitchHz: 165 },
  'system-online': { text: 'system online.', voice: 'rms', stretch: 0.9 },
  'here-we-go': { text: 'here we go!', voice: 'awb', stretch: 1.05, pitchHz: 175 },
  'low-end-pressure': { text: 'low end pressure.', voice: 'rms', stretch: 0.8 },
  'run-it-back': { text: 'run it back!', voice: 'awb', stretch: 0.95, pitchHz: 150 },
  'heads-down': { text: 'heads down!', voice: 'rms', stretch: 0.75 },
  hey: { text: 'hey!', voice: 'awb', stretch: 0.8, pitchHz: 210 },
  'hold-the-light': { text: 'hold the light.', voice: 'slt', stretch: 1.35, pitchHz: 196 },
  'check-the-beat': { text: 'check the beat!', voice: 'rms', stretch: 0.85 },
  yeah: { text: 'yeah!', voice: 'rms', stretch: 1.1 },
  'after-dark': { text: 'after dark.', voice: 'slt', stretch: 1.15 },
  warning: { text: 'warning.', voice: 'slt', stretch: 1.1 },
  louder: { text: 'louder!', voice: 'rms', stretch: 1.1 },
  'tear-it-down': { text: 'tare it down!', voice: 'rms', stretch: 0.75 },
  crush: { text: 'crush!', voice: 'awb', stretch: 1, pitchHz: 170 },
  'go-deeper': { text: 'go deeper.', voice: 'rms', stretch: 0.9 },
  'no-light': { text: 'no light down here.', voice: 'slt', stretch: 1.1 },
  'signal-locked': { text: 'signal locked.', voice: 'slt', stretch: 1 },
  override: { text: 'override.', voice: 'rms', stretch: 1 },
  'last-stop': { text: 'last stop!', voice: 'awb', stretch: 0.9, pitchHz: 155 },
  'take-the-crown': { text: 'take the crown.', voice: 'rms', stretch: 0.75 },
  what: { text: 'what!', voice: 'awb', stretch: 0.95, pitchHz: 200 },
  'data-error': { text: 'data error.', voice: 'rms', stretch: 1 },
  reboot: { text: 'reboot!', voice: 'slt', stretch: 1 },
} satisfies Record<string, Phrase>;

export type StemName = keyof typeof PHRASES;
