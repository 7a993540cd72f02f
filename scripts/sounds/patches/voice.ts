import type { Envelope } from '@/src/synth/blocks/envelope';

import { convertBeatsToMs, getChordFrequencies, getChordRoot, getNoteHz } from '../notation';
import { createDrive, createGate } from './effectPresets';
import type { StemName } from '../recipes/phrases';
import type { SoundRecipe } from '../soundRecipe';
import type { FormantOptions } from '../synthesis/formantFilter';
import type { Effect, PatchLayer } from '../synthesis/patch';
import { measureSpeechMs, type SpeechOptions } from '../synthesis/speech';

const SUNG_RELEASE_MS = 90;

type VoiceStyle = {
  /** Copies of the speech at other pitches and stereo positions. */
  doubles: { semitones: number; startMs: number; pan: number; peakDb: number }[];
  /** Level of a noise vocoder, which adds the air that a 16 kHz stem lacks. */
  breathDb: number;
  tone: Effect[];
};

const TIGHT_DOUBLES = [
  { semitones: 0.12, startMs: 17, pan: -1, peakDb: -11 },
  { semitones: -0.12, startMs: 11, pan: 1, peakDb: -11 },
];

const VOICE_STYLES = {
  clean: { doubles: TIGHT_DOUBLES, breathDb: -22, tone: [] },
  gritty: { doubles: TIGHT_DOUBLES, breathDb: -19, tone: [createDrive(4)] },
  whisper: { doubles: [], breathDb: -4, tone: [] },
  megaphone: {
    doubles: TIGHT_DOUBLES,
    breathDb: -18,
    tone: [
      { type: 'highpass', frequencyHz: 340 },
      { type: 'peaking', frequencyHz: 1700, q: 1.2, gainDb: 6 },
      createDrive(7),
      { type: 'lowpass', frequencyHz: 7500 },
    ],
  },
  crowd: {
    doubles: [
      { semitones: -1.1, startMs: 0, pan: -0.9, peakDb: -6 },
      { semitones: 1.2, startMs: 27, pan: 0.9, peakDb: -6 },
      { semitones: -0.5, startMs: 8, pan: 0.7, peakDb: -5 },
      { semitones: 0.6, startMs: 19, pan: -0.7, peakDb: -5 },
    ],
    breathDb: -10,
    tone: [createDrive(4)],
  },
} satisfies Record<string, VoiceStyle>;

const VOCAL_STRIP: Effect[] = [
  { type: 'highpass', frequencyHz: 135 },
  { type: 'peaking', frequencyHz: 320, gainDb: -3 },
  { type: 'compress', thresholdDb: -10, ratio: 2, attackMs: 0.5, releaseMs: 60 },
];

/** It follows the drive, because driving boosted sibilants turns "s" into "sh". */
const PRESENCE_BOOST: Effect[] = [
  { type: 'deEss' },
  { type: 'highshelf', frequencyHz: 2400, gainDb: 10 },
  { type: 'highshelf', frequencyHz: 5500, gainDb: 7 },
];

const OUTPUT_STAGE: Effect[] = [
  { type: 'highpass', frequencyHz: 110 },
  { type: 'limit', driveDb: 6 },
];

type SpokenVoiceOptions = {
  name: string;
  stem: StemName;
  style: keyof typeof VOICE_STYLES;
  semitones?: number;
  /** Adds a vocoder on `chord`, at `peakDb` against the speech. */
  vocoder?: { chord: string; peakDb: number };
  /** Repeats the first sixteenth note. */
  stutter?: { bpm: number; repeatCount: number };
  /** Time after the speech for `effects` to ring. */
  tailMs: number;
  effects: Effect[];
};

type SungVoiceOptions = FormantOptions & {
  name: string;
  note: string;
  gateMs: number;
  bendSemitones: Envelope;
  tailMs: number;
  effects: Effect[];
};

export function createSpokenVoice(options: SpokenVoiceOptions): SoundRecipe {
  const { name, stem, style, semitones = 0, vocoder, stutter, tailMs, effects } = options;
  const speech = { stem, semitones };
  const layers = createSpeechLayers(speech, VOICE_STYLES[style]);
  const dryEffects = [...VOCAL_STRIP, ...VOICE_STYLES[style].tone, ...PRESENCE_BOOST];
  let durationMs = measureSpeechMs(speech) + tailMs;

  if (vocoder) {
    layers.push({
      ...createVocoderLayer(speech, vocoder.chord, durationMs),
      peakDb: vocoder.peakDb,
    });
  }
  if (stutter) {
    const sliceMs = convertBeatsToMs(1 / 4, stutter.bpm);
    dryEffects.push({ type: 'stutter', sliceMs, repeatCount: stutter.repeatCount });
    durationMs += sliceMs * stutter.repeatCount;
  }
  return {
    name,
    family: 'voices',
    key: vocoder && getChordRoot(vocoder.chord),
    bpm: stutter?.bpm,
    patch: { durationMs, layers, effects: [...dryEffects, ...effects, ...OUTPUT_STAGE] },
  };
}

export function createSungVoice(options: SungVoiceOptions): SoundRecipe {
  const { name, note, gateMs, bendSemitones, vowels, tailMs, effects } = options;
  const vibrato = { rateHz: 5.7, semitones: 0.22 };
  return {
    name,
    family: 'voices',
    key: getChordRoot(note),
    patch: {
      durationMs: gateMs + tailMs,
      layers: [
        {
          source: {
            type: 'oscillator',
            waveform: 'saw',
            frequencyHz: getNoteHz(note),
            bendSemitones,
            vibrato,
          },
        },
        { source: { type: 'noise', width: 0.8 }, peakDb: -13 },
      ],
      effects: [
        { type: 'formant', vowels },
        { type: 'highshelf', frequencyHz: 5000, gainDb: 9 },
        { type: 'limit', driveDb: 6 },
        createGate(10, gateMs, SUNG_RELEASE_MS),
        createDrive(2),
        ...effects,
        ...OUTPUT_STAGE,
      ],
    },
  };
}

function createSpeechLayers(
  speech: SpeechOptions,
  { doubles, breathDb }: VoiceStyle,
): PatchLayer[] {
  return [
    { source: { type: 'speech', ...speech } },
    ...doubles.map(({ semitones, ...placement }): PatchLayer => ({
      source: { type: 'speech', stem: speech.stem, semitones: speech.semitones + semitones },
      ...placement,
    })),
    {
      source: { type: 'noise', width: 1 },
      effects: [
        { type: 'vocoder', speech, formantRatio: 1.08 },
        { type: 'highpass', frequencyHz: 900 },
        { type: 'highshelf', frequencyHz: 4500, gainDb: 9 },
      ],
      peakDb: breathDb,
    },
  ];
}

function createVocoderLayer(speech: SpeechOptions, chord: string, durationMs: number): PatchLayer {
  const unison = { voiceCount: 3, detuneCents: 9 };
  const layers = getChordFrequencies(chord).map((frequencyHz): PatchLayer => ({
    source: { type: 'oscillator', waveform: 'saw', frequencyHz, unison },
  }));
  return {
    source: { type: 'patch', patch: { durationMs, layers } },
    effects: [{ type: 'vocoder', speech, formantRatio: 1 }],
  };
}
