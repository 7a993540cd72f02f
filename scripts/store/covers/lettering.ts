import { range, uniqBy, windowed } from 'es-toolkit';

import { CANVAS_SIZE, drawPolyline, type Point, type SvgAttributes } from './svg';

const GLYPH_WIDTH = 4;

/**
 * Capitals for the cover titles, so that no font is needed. A glyph is polylines on a grid 4 wide
 * and 6 high, and a point is its x digit followed by its y digit.
 */
const GLYPH_STROKES: Record<string, string[] | undefined> = {
  ' ': [],
  A: ['06 01 10 30 41 46', '04 44'],
  B: ['03 00 30 41 42 33 03 06 36 45 44 33'],
  C: ['41 30 10 01 05 16 36 45'],
  D: ['03 00 30 41 45 36 06 03'],
  E: ['40 00 06 46', '03 33'],
  G: ['41 30 10 01 05 16 36 45 43 23'],
  H: ['00 06', '40 46', '03 43'],
  I: ['10 30', '20 26', '16 36'],
  L: ['00 06 46'],
  N: ['00 06', '00 01 45 46', '40 46'],
  O: ['20 30 41 45 36 16 05 01 10 20'],
  P: ['06 00 30 41 42 33 03'],
  R: ['06 00 30 41 42 33 03', '33 44 46'],
  S: ['41 30 10 01 02 13 33 44 45 36 16 05'],
  T: ['00 40', '20 26'],
  U: ['00 05 16 36 45 40'],
  W: ['00 05 16 25 23 25 36 45 40'],
  X: ['00 01 45 46', '40 41 05 06'],
  Y: ['00 01 23 41 40', '23 26'],
};

type TitleLayout = {
  /** The y coordinate of the top of the capitals. The title is centred horizontally. */
  top: number;
  /** Canvas units per grid step. */
  gridStep: number;
  /** Grid steps between two letters. */
  letterGap: number;
};

export function drawTitle(title: string, layout: TitleLayout, attributes: SvgAttributes): string {
  return listStrokes(title, layout.letterGap)
    .map((stroke) => stroke.map((point) => convertGridToCanvas(point, layout)))
    .map((points) => drawPolyline(points, { strokeLinecap: 'square', ...attributes }))
    .join('');
}

/** Returns the centres of the lit cells of `title` on a dot-matrix display. */
export function listTitleDots(title: string, layout: TitleLayout): Point[] {
  const dots = listStrokes(title, layout.letterGap)
    .flatMap((stroke) => windowed(stroke, 2))
    .flatMap(([start, end]) => listSegmentDots(start, end));
  return uniqBy(dots, String).map((dot) => convertGridToCanvas(dot, layout));
}

/** Returns polylines in grid steps, with x measured from the centre of the title. */
function listStrokes(title: string, letterGap: number): Point[][] {
  const advance = GLYPH_WIDTH + letterGap;
  const left = -(title.length * advance - letterGap) / 2;
  return [...title.toUpperCase()].flatMap((letter, letterIndex) => {
    const strokes = GLYPH_STROKES[letter];
    if (!strokes) {
      throw new Error(`GLYPH_STROKES has no glyph for "${letter}" in title "${title}"`);
    }
    const offset = left + letterIndex * advance;
    return strokes.map((stroke) =>
      stroke.split(' ').map(([x, y]): Point => [offset + Number(x), Number(y)]),
    );
  });
}

/** Every segment is horizontal, vertical or at 45 degrees. */
function listSegmentDots([startX, startY]: Point, [endX, endY]: Point): Point[] {
  const stepCount = Math.max(Math.abs(endX - startX), Math.abs(endY - startY));
  return range(stepCount + 1).map((step) => [
    startX + step * Math.sign(endX - startX),
    startY + step * Math.sign(endY - startY),
  ]);
}

function convertGridToCanvas([x, y]: Point, { top, gridStep }: TitleLayout): Point {
  return [CANVAS_SIZE / 2 + x * gridStep, top + y * gridStep];
}
