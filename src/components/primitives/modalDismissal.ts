import { delay } from 'es-toolkit';

export const MODAL_DISMISSAL_MS = 60;

let lastDismissal = Promise.resolve();

/** Call it when a native modal is hidden or unmounted. */
export function trackModalDismissal(): void {
  lastDismissal = delay(MODAL_DISMISSAL_MS);
}

/** iOS presents no picker, share sheet or other modal until the last dismissal has finished. */
export function waitForModalDismissal(): Promise<void> {
  return lastDismissal;
}
