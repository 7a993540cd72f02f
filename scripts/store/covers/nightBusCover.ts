import { range } from 'es-toolkit';

import { createRandomSource } from '@/src/synth/blocks/random';

import { listTitleDots } from './lettering';
import { CANVAS_SIZE, drawCanvas, drawCircle, drawRectangle, type Point } from './svg';

const AMBER = '#FFB81F';
const NEAR_BLACK = '#12081F';
const STREET_LIGHT_COLORS = [AMBER, '#FF4F9A', '#6C8CFF'];

/** The front of a double-decker, with the title on its display and speakers for headlights. */
export function drawNightBusCover(title: string): string {
  const titleDots = listTitleDots(title, { top: 250, gridStep: 7, letterGap: 2 });
  return drawCanvas('#140A3C', '#5B1A78', [
    ...drawStreetLights(),
    drawRectangle([0, 556], [CANVAS_SIZE, 44], { fill: NEAR_BLACK }),
    ...[110, 420].map((x) => drawRectangle([x, 510], [70, 62], { rx: 14, fill: '#000000' })),
    ...[50, 528].map((x) => drawRectangle([x, 330], [22, 56], { rx: 8, fill: NEAR_BLACK })),
    drawRectangle([82, 64], [436, 300], { rx: 72, fill: '#F0263C' }),
    drawRectangle([82, 220], [436, 320], { rx: 24, fill: '#F0263C' }),
    ...[106, 306].map((x) => drawRectangle([x, 104], [188, 106], { rx: 26, fill: '#FFE2A0' })),
    drawRectangle([102, 230], [396, 82], { rx: 12, fill: NEAR_BLACK }),
    ...titleDots.map((dot) => drawCircle(dot, 3.6, { fill: AMBER })),
    drawRectangle([106, 328], [388, 100], { rx: 18, fill: '#2A1552' }),
    ...range(6).map(drawMeterBarPair),
    ...drawSpeaker([156, 484]),
    ...drawSpeaker([444, 484]),
    ...[462, 480, 498].map((y) => drawRectangle([226, y], [148, 8], { rx: 4, fill: '#8F0F26' })),
  ]);
}

function drawStreetLights(): string[] {
  const random = createRandomSource(23);
  return range(60).map((lightIndex) =>
    drawCircle([random() * CANVAS_SIZE, random() * 540], 8 + random() * 30, {
      fill: STREET_LIGHT_COLORS[lightIndex % STREET_LIGHT_COLORS.length],
      opacity: 0.3,
    }),
  );
}

/** A waveform reflected in the windscreen, mirrored about its centre. */
function drawMeterBarPair(barIndex: number): string {
  const height = [68, 40, 56, 26, 38, 14][barIndex];
  const offset = 14 + barIndex * 28;
  return [294 - offset, 294 + offset]
    .map((x) => drawRectangle([x, 378 - height / 2], [12, height], { rx: 6, fill: '#FF7AC0' }))
    .join('');
}

function drawSpeaker(center: Point): string[] {
  return [
    drawCircle(center, 40, { fill: '#FFF6DC' }),
    drawCircle(center, 28, { fill: 'none', stroke: AMBER, strokeWidth: 5 }),
    drawCircle(center, 12, { fill: NEAR_BLACK }),
  ];
}
