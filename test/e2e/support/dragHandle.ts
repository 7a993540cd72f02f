import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { locatePoint } from './fingers';

const STEP_COUNT = 8;

/**
 * Drags a handle halfway to another. Each move waits for the handle to follow, because in a browser
 * gesture-handler drops a move that crosses the edge of its view.
 */
export async function dragHandleHalfway(app: AppDriver, handleName: string, targetName: string) {
  const handle = app.getControl('slider', handleName);
  const start = await locatePoint(handle);
  const target = await locatePoint(app.getControl('slider', targetName));
  const stepPt = (target.x - start.x) / 2 / STEP_COUNT;

  const [fingerId] = await app.fingers.pressPoints([start]);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const x = start.x + step * stepPt;
    await app.fingers.moveFinger(fingerId, { ...start, x });
    await expect.poll(async () => (await locatePoint(handle)).x).toBeCloseTo(x, 0);
  }
  await app.fingers.liftFingers([fingerId]);
}
