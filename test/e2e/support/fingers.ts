import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

/** Returns a point of `locator`, given as fractions of its width and height. */
export async function locatePoint(locator: Locator, xFraction = 0.5, yFraction = 0.5) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + xFraction * box.width, y: box.y + yFraction * box.height };
}

/** Sends real multi-touch events through the DevTools protocol. */
export async function createFingers(page: Page) {
  const client = await page.context().newCDPSession(page);
  const points = new Map<number, Point>();
  let nextFingerId = 0;

  async function sendTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    fingerIds: number[],
  ) {
    const touchPoints = fingerIds.map((id) => ({ id, ...points.get(id)! }));
    await client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  function addFinger(point: Point) {
    nextFingerId += 1;
    points.set(nextFingerId, point);
    return nextFingerId;
  }

  /** Puts a finger on each point in one event, and returns the fingers' ids. */
  async function pressPoints(newPoints: Point[]) {
    const fingerIds = newPoints.map(addFinger);
    await sendTouches('touchStart', [...points.keys()]);
    return fingerIds;
  }

  /** Sends the lift with the press, so that a slow machine does not make it a long-press. */
  async function tapPoints(newPoints: Point[]) {
    const fingerIds = newPoints.map(addFinger);
    await Promise.all([sendTouches('touchStart', [...points.keys()]), liftFingers(fingerIds)]);
  }

  async function moveFinger(fingerId: number, point: Point) {
    points.set(fingerId, point);
    await sendTouches('touchMove', [...points.keys()]);
  }

  /** Lifts the given fingers, or all of them. */
  async function liftFingers(fingerIds = [...points.keys()]) {
    const delivery = sendTouches('touchEnd', fingerIds);
    fingerIds.forEach((fingerId) => points.delete(fingerId));
    await delivery;
  }

  async function cancelFingers() {
    points.clear();
    await sendTouches('touchCancel', []);
  }

  async function dragFinger(start: Point, end: Point, stepCount = 8) {
    const [fingerId] = await pressPoints([start]);
    for (let step = 1; step <= stepCount; step += 1) {
      await moveFinger(fingerId, {
        x: start.x + ((end.x - start.x) * step) / stepCount,
        y: start.y + ((end.y - start.y) * step) / stepCount,
      });
    }
    await liftFingers([fingerId]);
  }

  return { pressPoints, tapPoints, moveFinger, liftFingers, cancelFingers, dragFinger };
}
