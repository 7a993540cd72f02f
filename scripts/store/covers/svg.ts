import { kebabCase } from 'es-toolkit';

/** Covers are drawn on a square of this many units. */
export const CANVAS_SIZE = 600;

export type Point = readonly [x: number, y: number];
export type SvgAttributes = Record<string, string | number>;

/** Attribute names are written in camelCase: `strokeWidth` becomes `stroke-width`. */
export function drawElement(
  tag: string,
  attributes: SvgAttributes,
  children: string[] = [],
): string {
  const pairs = Object.entries(attributes).map(([name, value]) => `${kebabCase(name)}="${value}"`);
  return `<${tag} ${pairs.join(' ')}>${children.join('')}</${tag}>`;
}

export function drawPolygon(points: readonly Point[], attributes: SvgAttributes): string {
  return drawElement('polygon', { points: formatPoints(points), ...attributes });
}

export function drawPolyline(points: readonly Point[], attributes: SvgAttributes): string {
  return drawElement('polyline', { points: formatPoints(points), fill: 'none', ...attributes });
}

export function drawCircle([x, y]: Point, radius: number, attributes: SvgAttributes): string {
  const [cx, cy, r] = [x, y, radius].map(formatCoordinate);
  return drawElement('circle', { cx, cy, r, ...attributes });
}

export function drawRectangle(
  [x, y]: Point,
  [width, height]: Point,
  attributes: SvgAttributes,
): string {
  return drawElement('rect', { x, y, width, height, ...attributes });
}

/** Returns an SVG document with `layers` over a vertical gradient. */
export function drawCanvas(topColor: string, bottomColor: string, layers: string[]): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">`,
    '<linearGradient id="background" x2="0" y2="1">',
    `<stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>`,
    '</linearGradient>',
    drawRectangle([0, 0], [CANVAS_SIZE, CANVAS_SIZE], { fill: 'url(#background)' }),
    ...layers,
    '</svg>',
  ].join('');
}

/** `turns` is the angle as a fraction of a full circle, clockwise from the positive x axis. */
export function getPolarPoint([x, y]: Point, radius: number, turns: number): Point {
  const radians = turns * 2 * Math.PI;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

function formatPoints(points: readonly Point[]): string {
  return points.map((point) => point.map(formatCoordinate).join(',')).join(' ');
}

/** Rounding keeps a cover's hash the same where `Math.sin` differs in its last bit. */
function formatCoordinate(value: number): string {
  return value.toFixed(2);
}
