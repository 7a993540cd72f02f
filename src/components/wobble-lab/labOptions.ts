import { PAD_COLORS } from '@/constants/padColors';
import type { BassCharacter, BeatRate } from '@/src/storage/records/bassRecipe';

export const CHARACTER_OPTIONS: Record<BassCharacter, { color: string; description: string }> = {
  classic: { color: PAD_COLORS.purple, description: 'The original “wub”: round and buzzy.' },
  growl: { color: PAD_COLORS.red, description: 'A deep, throaty roar.' },
  yoi: { color: PAD_COLORS.green, description: 'A crunchy robot that says “yoi”.' },
  reese: { color: PAD_COLORS.indigo, description: 'Wide, dark and rolling.' },
  screech: { color: PAD_COLORS.pink, description: 'A high, tearing scream.' },
  riddim: { color: PAD_COLORS.orange, description: 'Short, hollow stomps.' },
  talking: { color: PAD_COLORS.teal, description: 'Almost a voice. Try its vowel under Tone.' },
  metallic: { color: PAD_COLORS.cyan, description: 'Rings like a struck pipe.' },
  laser: { color: PAD_COLORS.lime, description: 'A falling “pew”.' },
  neuro: { color: PAD_COLORS.blue, description: 'Twisting and gritty, for drum and bass.' },
  hollow: { color: PAD_COLORS.brown, description: 'Smooth and dark, for dub and garage.' },
  chord: { color: PAD_COLORS.pink, description: 'A bright, wide swell that fits any scale.' },
  sub: { color: PAD_COLORS.indigo, description: 'A steady low note. Best on headphones.' },
  '808': { color: PAD_COLORS.red, description: 'A booming note that fades, for hip-hop.' },
  pluck: { color: PAD_COLORS.brown, description: 'A warm plucked string.' },
  stab: { color: PAD_COLORS.orange, description: 'One hard, bright hit.' },
  donk: { color: PAD_COLORS.green, description: 'A bouncy, hollow knock.' },
  drone: { color: PAD_COLORS.blue, description: 'A steady note that slowly churns.' },
};

export const RATE_OPTIONS: Record<BeatRate, { label: string; description: string }> = {
  '1/4': { label: '1/4', description: 'One wobble a beat' },
  '1/4T': { label: '1/4T', description: 'Triplet: three wobbles in two beats' },
  '1/8': { label: '1/8', description: 'Two wobbles a beat' },
  '1/8T': { label: '1/8T', description: 'Triplet: three wobbles a beat' },
  '1/16': { label: '1/16', description: 'Four wobbles a beat' },
  '1/16T': { label: '1/16T', description: 'Triplet: six wobbles a beat' },
  '1/32': { label: '1/32', description: 'Eight wobbles a beat' },
  hold: { label: 'Hold', description: 'Stretches the wobble before it' },
  rest: { label: 'Rest', description: 'Silence' },
};
