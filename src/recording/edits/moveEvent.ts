import type { PadEvent } from '@/src/storage/records/sequence';

/** Moves `event` to `tMs`. A hold keeps its length. */
export function moveEvent(event: PadEvent, tMs: number): PadEvent {
  const releaseMs = event.releaseMs === null ? null : tMs + event.releaseMs - event.tMs;
  return { ...event, tMs, releaseMs };
}
