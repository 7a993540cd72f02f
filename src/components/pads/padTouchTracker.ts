import { clamp } from 'es-toolkit';

import type { Transport } from '@/src/recording/transport/transport';
import { isTakeRunning } from '@/src/state/runningTake';
import { SLIDE_RATES, type PadAssignment } from '@/src/storage/records/pack';

import { findPadIndex, isOnLabelStrip, type GridPoint, type GridSize } from './padGeometry';

export const LONG_PRESS_MS = 600;
export const SLIDE_STEP_PT = 28;
const LONG_PRESS_SLOP_PT = 12;

export type GridTouch = GridPoint & { id: number };

export type PadTouchTracker = {
  pressTouches(touches: readonly GridTouch[], gridSize: GridSize): void;
  moveTouches(touches: readonly GridTouch[]): void;
  releaseTouches(touches: readonly GridTouch[]): void;
  /** A cancelled gesture sends no up events. */
  releaseAllTouches(): void;
};

type Dependencies = {
  transport: Pick<Transport, 'getState' | 'pressPad' | 'releasePad' | 'slidePad'>;
  getPad(padIndex: number): PadAssignment;
  isRollEnabled(): boolean;
  onLongPress(padIndex: number): void;
  /** `rateIndex` is null when the finger lifts. */
  onSlide(padIndex: number, rateIndex: number | null): void;
};

type ActiveTouch = { padIndex: number; origin: GridPoint; rateIndex: number | null };

/** Turns the grid's touches into hits, slides and long-presses. */
export function createPadTouchTracker(dependencies: Dependencies): PadTouchTracker {
  const { transport, getPad, isRollEnabled, onLongPress, onSlide } = dependencies;
  const activeTouches = new Map<number, ActiveTouch>();
  let longPressTimeout: ReturnType<typeof setTimeout> | undefined;

  function trackTouch(touch: GridTouch, gridSize: GridSize): void {
    const padIndex = findPadIndex(touch, gridSize);
    const pad = getPad(padIndex);
    const rateIndex = findSlideRateIndex(pad, touch, touch);
    activeTouches.set(touch.id, { padIndex, origin: touch, rateIndex });
    if (rateIndex !== null) {
      onSlide(padIndex, rateIndex);
    }

    clearTimeout(longPressTimeout);
    const isPlayedByHolding = pad.sampleId !== null && (pad.mode === 'hold' || isRollEnabled());
    const isEditTarget = !isPlayedByHolding || isOnLabelStrip(touch, gridSize);
    if (activeTouches.size === 1 && isEditTarget && !isTakeRunning(transport)) {
      longPressTimeout = setTimeout(() => completeLongPress(padIndex), LONG_PRESS_MS);
    }
  }

  function completeLongPress(padIndex: number): void {
    if (!isTakeRunning(transport)) {
      releaseAllTouches();
      onLongPress(padIndex);
    }
  }

  function moveTouch(touch: GridTouch): void {
    const active = activeTouches.get(touch.id);
    if (!active) {
      return;
    }
    if (Math.hypot(touch.x - active.origin.x, touch.y - active.origin.y) > LONG_PRESS_SLOP_PT) {
      clearTimeout(longPressTimeout);
    }
    const rateIndex = findSlideRateIndex(getPad(active.padIndex), active.origin, touch);
    if (rateIndex !== null && rateIndex !== active.rateIndex) {
      active.rateIndex = rateIndex;
      transport.slidePad(touch.id, rateIndex);
      onSlide(active.padIndex, rateIndex);
    }
  }

  function releaseTouch(touchId: number): void {
    const active = activeTouches.get(touchId);
    if (!active) {
      return;
    }
    transport.releasePad(touchId);
    activeTouches.delete(touchId);
    clearTimeout(longPressTimeout);
    if (active.rateIndex !== null) {
      onSlide(active.padIndex, null);
    }
  }

  function releaseAllTouches(): void {
    [...activeTouches.keys()].forEach(releaseTouch);
  }

  return {
    pressTouches(touches, gridSize) {
      // Every finger of a chord sounds before any bookkeeping.
      touches.forEach((touch) => transport.pressPad(touch.id, findPadIndex(touch, gridSize)));
      touches.forEach((touch) => trackTouch(touch, gridSize));
    },
    moveTouches: (touches) => touches.forEach(moveTouch),
    releaseTouches: (touches) => touches.forEach(({ id }) => releaseTouch(id)),
    releaseAllTouches,
  };
}

/** Moving up or right is faster. Returns null for a pad that does not slide. */
function findSlideRateIndex(
  pad: PadAssignment,
  origin: GridPoint,
  point: GridPoint,
): number | null {
  if (!pad.slideSampleIds) {
    return null;
  }
  const ownRateIndex = pad.slideSampleIds.indexOf(pad.sampleId ?? '');
  const startIndex = ownRateIndex >= 0 ? ownRateIndex : SLIDE_RATES.indexOf('1/8');
  const stepCount = Math.trunc((point.x - origin.x + origin.y - point.y) / SLIDE_STEP_PT);
  return clamp(startIndex + stepCount, 0, SLIDE_RATES.length - 1);
}
