import { range } from 'es-toolkit';

import { createRandomSource } from '@/src/synth/blocks/random';

import { listTitleDots } from './lettering';
import { drawCanvas, drawElement, drawRectangle, type Point } from './svg';

const PIXEL_SIZE = 26;
const TITLE_PIXEL_SIZE = 12;
const SKULL_ORIGIN: Point = [144, 66];
const SKULL_ROWS = [
  '   #######   ',
  ' ########### ',
  ' ########### ',
  '#############',
  '##   ###   ##',
  '##   ###   ##',
  '##   ###   ##',
  '###### ######',
  ' ####   #### ',
  '  #########  ',
  '   #######   ',
  '   # # # #   ',
  '   # # # #   ',
];
const ROW_SHIFTS = [0, 0, 34, 0, 0, -18, 0, 0, 22, 0, -30, 0, 0];

/** A pixel skull with torn scan lines and split colour channels. */
export function drawBitRotCover(title: string): string {
  const titleDots = listTitleDots(title, { top: 466, gridStep: TITLE_PIXEL_SIZE, letterGap: 2 });
  const pixels = [
    ...listSkullPixels().map((center) => drawPixel(center, PIXEL_SIZE)),
    ...titleDots.map((center) => drawPixel(center, TITLE_PIXEL_SIZE)),
  ];
  return drawCanvas('#FF2E93', '#8A1FE0', [
    ...drawScanLines(),
    drawElement('g', { fill: '#19F5FF', transform: 'translate(-6 -2)' }, pixels),
    drawElement('g', { fill: '#22084A', transform: 'translate(7 6)' }, pixels),
    drawElement('g', { fill: '#FFF8E1' }, pixels),
  ]);
}

function listSkullPixels(): Point[] {
  return SKULL_ROWS.flatMap((row, rowIndex) =>
    range(row.length)
      .filter((columnIndex) => row[columnIndex] === '#')
      .map((columnIndex): Point => [
        SKULL_ORIGIN[0] + columnIndex * PIXEL_SIZE + ROW_SHIFTS[rowIndex],
        SKULL_ORIGIN[1] + rowIndex * PIXEL_SIZE,
      ]),
  );
}

function drawPixel([x, y]: Point, size: number): string {
  return drawRectangle([x - size / 2, y - size / 2], [size, size], {
    shapeRendering: 'crispEdges',
  });
}

function drawScanLines(): string[] {
  const random = createRandomSource(5);
  const pickMultiple = (step: number, count: number): number => step * Math.floor(random() * count);
  return range(36).map((lineIndex) =>
    drawRectangle(
      [pickMultiple(26, 23) - 26, pickMultiple(13, 33)],
      [13 + pickMultiple(26, 5), 13],
      {
        fill: ['#19F5FF', '#22084A', '#FFE600'][lineIndex % 3],
        opacity: 0.55,
      },
    ),
  );
}
