import { range } from 'es-toolkit';

import type { FrameRange } from '@/src/synth/frameRange';
import { BEATS_PER_BAR, convertBeatsToFrames, convertMsToFrames } from '@/src/synth/musicalTime';

import { getSpanFrames, getViewportFraction } from './viewport';

const MIN_LABEL_SPACING_PT = 38;
const MIN_LINE_SPACING_PT = 16;

export type RulerTick = { x: number; label: string | null };

/** `steps` ascend, and each is a multiple of the one before, so every label has a line. */
type RulerScale = {
  steps: number[];
  convertToFrames(position: number): number;
  formatLabel(position: number): string;
};

const TIME_SCALE: RulerScale = {
  steps: [10, 50, 100, 500, 1000, 2000, 10_000, 30_000, 60_000, 300_000, 600_000],
  convertToFrames: convertMsToFrames,
  formatLabel: formatTime,
};

/** Lists the grid lines of a track `width` points wide: beats at `bpm`, or seconds if it is null. */
export function listRulerTicks(
  viewport: FrameRange,
  width: number,
  bpm: number | null,
): RulerTick[] {
  const { steps, convertToFrames, formatLabel } = bpm === null ? TIME_SCALE : createBeatScale(bpm);
  const pointsPerFrame = width / getSpanFrames(viewport);
  const findStep = (minSpacing: number): number =>
    steps.find((step) => convertToFrames(step) * pointsPerFrame >= minSpacing) ??
    Math.max(...steps);
  const labelStep = findStep(MIN_LABEL_SPACING_PT);
  const lineStep = findStep(MIN_LINE_SPACING_PT);

  const firstIndex = Math.floor(viewport.startFrame / convertToFrames(lineStep));
  const lastIndex = Math.ceil(viewport.endFrame / convertToFrames(lineStep));
  return range(firstIndex, lastIndex + 1)
    .map((index) => index * lineStep)
    .map((position) => ({
      x: getViewportFraction(viewport, convertToFrames(position)) * width,
      label: position % labelStep === 0 ? formatLabel(position) : null,
    }))
    .filter(({ x }) => x >= 0 && x <= width);
}

function createBeatScale(bpm: number): RulerScale {
  return {
    steps: [1, ...range(11).map((exponent) => BEATS_PER_BAR * 2 ** exponent)],
    convertToFrames: (beatCount) => convertBeatsToFrames(beatCount, bpm),
    formatLabel: formatBeat,
  };
}

/** "1.5s" under a minute, and "1:05.5" from there. */
function formatTime(timeMs: number): string {
  const minutes = Math.floor(timeMs / 60_000);
  const seconds = (timeMs % 60_000) / 1000;
  if (minutes === 0) {
    return `${seconds}s`;
  }
  return `${minutes}:${seconds < 10 ? '0' : ''}${seconds}`;
}

/** "3" for the start of the third bar, and "3.2" for its second beat. */
function formatBeat(beatCount: number): string {
  const barNumber = Math.floor(beatCount / BEATS_PER_BAR) + 1;
  const beatIndex = beatCount % BEATS_PER_BAR;
  return beatIndex === 0 ? String(barNumber) : `${barNumber}.${beatIndex + 1}`;
}
