import { range, windowed } from 'es-toolkit';

import { drawTitle } from './lettering';
import {
  drawCanvas,
  drawCircle,
  drawPolygon,
  drawRectangle,
  getPolarPoint,
  type Point,
} from './svg';

const NAVY = '#0B1B4D';
const BLUE = '#2456E6';
const ICE_BLUE = '#7DB8FF';
const BAND_TOP = 350;
const BAND_BOTTOM = 390;

/** Back to front, so that the middle spike overlaps the others. */
const SPIKES: { tip: Point; baseX: number }[] = [
  { tip: [84, 170], baseX: 190 },
  { tip: [516, 170], baseX: 410 },
  { tip: [184, 124], baseX: 240 },
  { tip: [416, 124], baseX: 360 },
  { tip: [300, 68], baseX: 300 },
];
const ICICLE_LENGTHS = [30, 54, 24, 44, 74, 36, 58, 22, 48, 28];

/** A crown cut from ice. */
export function drawColdCrownCover(title: string): string {
  return drawCanvas('#B9DBFF', '#F4FAFF', [
    drawCircle([300, 250], 205, { fill: '#FFFFFF', opacity: 0.75 }),
    ...SPIKES.flatMap(drawSpike),
    ...ICICLE_LENGTHS.map(drawIcicle),
    drawRectangle([140, BAND_TOP], [320, BAND_BOTTOM - BAND_TOP], { fill: NAVY }),
    ...range(180, 421, 60).map((x) => drawStar([x, 370], 15, '#FFFFFF')),
    ...SPIKES.map(({ tip }) => drawStar(tip, 30, '#F5B400')),
    drawTitle(title, { top: 500, gridStep: 8, letterGap: 2.4 }, { stroke: NAVY, strokeWidth: 11 }),
  ]);
}

function drawSpike({ tip, baseX }: (typeof SPIKES)[number]): string[] {
  const [middleX, middleY] = [tip[0] * 0.4 + baseX * 0.6, tip[1] * 0.4 + BAND_TOP * 0.6];
  const outline: Point[] = [
    tip,
    [middleX + 52, middleY - 8],
    [baseX + 50, BAND_TOP],
    [baseX - 50, BAND_TOP],
    [middleX - 52, middleY - 8],
    tip,
  ];
  const facetColors = [BLUE, NAVY, '#17359E', '#4A86F7', ICE_BLUE];
  return windowed(outline, 2).map((edge, facetIndex) =>
    drawPolygon([...edge, [middleX, middleY + 16]], { fill: facetColors[facetIndex] }),
  );
}

function drawIcicle(length: number, icicleIndex: number): string {
  const left = 140 + icicleIndex * 32;
  return drawPolygon(
    [
      [left, BAND_BOTTOM],
      [left + 32, BAND_BOTTOM],
      [left + 16, BAND_BOTTOM + length],
    ],
    { fill: icicleIndex % 2 === 0 ? ICE_BLUE : BLUE },
  );
}

function drawStar(center: Point, radius: number, color: string): string {
  const points = range(8).map((pointIndex) =>
    getPolarPoint(center, pointIndex % 2 === 0 ? radius : radius * 0.3, pointIndex / 8),
  );
  return drawPolygon(points, { fill: color });
}
