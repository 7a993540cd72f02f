export type Phrase = {
  /** Spelled for Flite's pronunciation: "base" for "bass". */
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
  'after-dark': { text: 'after dark.', voice: 'slt', stretch: 1.15 },
  'all-aboard': { text: 'all aboard!', voice: 'awb', stretch: 1.1, pitchHz: 160 },
  'bow-down': { text: 'bough down!', voice: 'rms', stretch: 0.9 },
  'break-it-down': { text: 'break it down!', voice: 'rms', stretch: 0.85 },
  'bring-the-bass': { text: 'bring the base!', voice: 'rms', stretch: 0.85 },
  crush: { text: 'crush!', voice: 'awb', stretch: 1.15, pitchHz: 170 },
  'drop-it': { text: 'drop it!', voice: 'awb', stretch: 1.1, pitchHz: 160 },
  'fatal-error': { text: 'fatal error!', voice: 'rms', stretch: 1 },
  'feel-the-groove': { text: 'feel the groove!', voice: 'rms', stretch: 0.95 },
  'go-deeper': { text: 'go deeper.', voice: 'rms', stretch: 1 },
  'here-we-go': { text: 'here we go!', voice: 'awb', stretch: 1.15, pitchHz: 175 },
  hey: { text: 'hey!', voice: 'awb', stretch: 1.2, pitchHz: 190 },
  'hold-on-to-me': { text: 'hold on to me!', voice: 'rms', stretch: 1.35 },
  'low-end-pressure': { text: 'low end pressure.', voice: 'rms', stretch: 0.9 },
  'no-light': { text: 'no light down here.', voice: 'slt', stretch: 1.1 },
  override: { text: 'override.', voice: 'rms', stretch: 0.9 },
  'power-up': { text: 'power up!', voice: 'rms', stretch: 1.1 },
  'run-it-back': { text: 'run it back!', voice: 'awb', stretch: 1.05, pitchHz: 150 },
  'start-again': { text: 'start again!', voice: 'slt', stretch: 1 },
  'take-the-crown': { text: 'take the crown.', voice: 'rms', stretch: 0.8 },
  'target-locked': { text: 'target locked!', voice: 'slt', stretch: 0.9 },
  'turn-it-up': { text: 'turn it up!', voice: 'rms', stretch: 1.1 },
  warning: { text: 'warning.', voice: 'slt', stretch: 1.1 },
  what: { text: 'what!', voice: 'awb', stretch: 1.15, pitchHz: 190 },
  yeah: { text: 'yeah!', voice: 'rms', stretch: 1.1 },
} satisfies Record<string, Phrase>;

export type StemName = keyof typeof PHRASES;
