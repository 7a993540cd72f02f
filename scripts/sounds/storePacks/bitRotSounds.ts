import { createBasses, createWobbles } from '../patches/bass';
import { createCymbal } from '../patches/cymbal';
import { createGate, createRoom } from '../patches/effectPresets';
import { createKeys } from '../patches/instrument';
import { createKick } from '../patches/kick';
import { createRamp } from '../patches/layers';
import { createDrumLoop, createMusicLoop } from '../patches/loop';
import { createPercussion } from '../patches/percussion';
import { createSnare } from '../patches/snare';
import { createToneEffect } from '../patches/soundEffects';
import { CHIP_LEAD, DUB_STAB } from '../patches/synthInstruments';
import { createRiser } from '../patches/transitions';
import { createSpokenVoice } from '../patches/voice';
import type { SoundRecipe } from '../soundRecipe';

export const BIT_ROT_SOUNDS: SoundRecipe[] = [
  ...createWobbles(108, [
    ['Bad Sector', 'neuro', 'E1', ['1/8', '1/8T', '1/4', '1/16']],
    ['Chatbot', 'talking', 'E1', ['1/8', '1/8', '1/8T', '1/4'], { vowel: 0.7, growl: 0.5 }],
    ['Dial Up', 'yoi', 'E1', ['1/8T', '1/8T', '1/8', '1/16T'], { vowel: 0.9 }],
    ['Core Dump', 'growl', 'E1', ['1/4', '1/8', '1/4T', '1/4T'], { vowel: 0.65 }],
    ['Pixel Zap', 'laser', 'G1', ['1/16', '1/8', '1/16T', '1/32'], { growl: 0.5 }],
    ['Rubber Disk', 'classic', 'D1', ['1/16', '1/4', '1/8T', '1/4'], { vowel: 0.6, growl: 0.6 }],
  ]),
  ...createBasses(108, [
    [
      'Kernel Sub',
      'sub',
      'E1',
      ['1/4', 'hold', 'hold', 'hold'],
      { vowel: 0.5, growl: 0.4, drive: 0.6 },
    ],
    ['Slap Byte', 'pluck', 'E1', ['1/4'], { vowel: 0.9, growl: 0.9, drive: 0.9, sub: 0.5 }],
  ]),
  createKick({
    name: 'Boot Kick',
    note: 'E1',
    durationMs: 300,
    sweepMs: 44,
    attackSemitones: 54,
    tailGain: 0.4,
    driveDb: 8,
    bursts: [
      { centreHz: 3200, decayMs: 60, peakDb: -2 },
      { centreHz: 550, decayMs: 130, peakDb: -3 },
    ],
    effects: [{ type: 'crush', bitDepth: 7, holdRateHz: 9000 }],
  }),
  createSnare({
    name: 'Crash Log Snare',
    durationMs: 360,
    driveDb: 12,
    body: { frequencyHz: 196, decayMs: 200, peakDb: 0 },
    wires: { centreHz: 4000, holdMs: 40, decayMs: 320, peakDb: -1 },
    clap: { frequencyHz: 1400, spacingMs: 12, decayMs: 260, peakDb: -1 },
    effects: [createRoom(0.1), { type: 'crush', bitDepth: 7, holdRateHz: 14000 }],
  }),
  createCymbal({
    name: 'Cursor Hat',
    durationMs: 90,
    envelope: { holdMs: 8, decayMs: 110 },
    modeCount: 24,
    lowCutHz: 6400,
    presenceHz: 8000,
    noiseDb: -4,
    effects: [{ type: 'crush', bitDepth: 5, holdRateHz: 44100 }],
  }),
  createCymbal({
    name: 'Buffer Open Hat',
    durationMs: 340,
    envelope: { holdMs: 10, decayMs: 380 },
    modeCount: 50,
    lowCutHz: 5000,
    presenceHz: 8800,
    noiseDb: -4,
    effects: [{ type: 'stutter', sliceMs: 35, repeatCount: 4 }],
  }),
  createPercussion({
    name: 'Parity Bell',
    resonator: 'cowbell',
    note: 'E5',
    durationMs: 260,
    effects: [{ type: 'crush', bitDepth: 6, holdRateHz: 5300 }],
  }),
  createSpokenVoice({
    name: 'Fatal Error',
    stem: 'fatal-error',
    style: 'clean',
    vocoder: { chord: 'E2+B2', peakDb: 10 },
    stutter: { bpm: 108, repeatCount: 2 },
    tailMs: 140,
    effects: [{ type: 'crush', bitDepth: 7, holdRateHz: 11025 }],
  }),
  createSpokenVoice({
    name: 'Start Again',
    stem: 'start-again',
    style: 'clean',
    semitones: 1,
    tailMs: 420,
    effects: [{ type: 'echo', delayMs: 139, feedback: 0.45, wetGain: 0.22 }],
  }),
  createKeys({
    name: 'Sprite Chord',
    instrument: CHIP_LEAD,
    chord: 'E4+G4+B4+D5',
    gateMs: 120,
    durationMs: 700,
    effects: [{ type: 'echo', delayMs: 139, feedback: 0.5, wetGain: 0.4 }],
  }),
  createRiser({
    name: 'Upload Riser',
    bpm: 108,
    bars: 1,
    glide: { waveform: 'square', note: 'E3', semitones: 36, peakDb: 3 },
    pulseDepth: 0.75,
    effects: [{ type: 'crush', bitDepth: 5, holdRateHz: 8000 }],
  }),
  createToneEffect({
    name: 'Power Down',
    waveform: 'square',
    note: 'E2',
    durationMs: 850,
    bendSemitones: createRamp(800, [48, 22, 0]),
    vibrato: { rateHz: 14.4, semitones: 3 },
    effects: [
      { type: 'crush', bitDepth: 4, holdRateHz: 7000 },
      createGate(1, 450, 350),
      createRoom(0.1),
    ],
  }),
  createDrumLoop({
    name: 'Bit Rot Beat',
    bpm: 108,
    bars: 2,
    swing: 0.36,
    effects: [],
    tracks: [
      { sound: 'Boot Kick', steps: 'x......ox.x..... x..o....x.o.....', peakDb: -1 },
      { sound: 'Crash Log Snare', steps: '....x.......x... ....x.......x..g', peakDb: 0 },
      { sound: 'Cursor Hat', steps: 'o.xgo.xo', peakDb: -4, pan: 0.25 },
      { sound: 'Buffer Open Hat', steps: '..............x.', peakDb: -7, pan: -0.3 },
      { sound: 'Parity Bell', steps: '...x.......o.... ......x..o......', peakDb: -11, pan: -0.4 },
    ],
  }),
  createMusicLoop({
    name: 'Cartridge Funk',
    key: 'E',
    bpm: 108,
    bars: 2,
    swing: 0.36,
    effects: [{ type: 'crush', bitDepth: 7, holdRateHz: 14700 }, createRoom(0.1, 700)],
    tracks: [
      {
        instrument: CHIP_LEAD,
        grid: '1/16',
        notes: 'E5 . . G5 . E5 B4 . D5 E5 . . . . B5 A5 G5 . E5 . . D5 E5 . . . B4 D5 . A4 G4 .',
        peakDb: -3,
      },
      { instrument: DUB_STAB, grid: '1/16', notes: '. . E4+G4+D5 . . . . E4+G4+B4', peakDb: 0 },
    ],
  }),
];
