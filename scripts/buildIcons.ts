import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

import { PAD_COLORS } from '@/constants/padColors';

const OUTPUT_DIRECTORY = 'assets/images';
const SIZE_PX = 1024;
const BACKGROUND = '#0B0B0F';
const BAR_COUNT = 13;

/** Draws waveform bars whose centres follow two cycles of a cosine, which reads as a W. */
function drawMark(widthPx: number): string {
  const pitch = widthPx / BAR_COUNT;
  const left = (SIZE_PX - widthPx) / 2;
  const strokes = Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const phase = (4 * Math.PI * barIndex) / (BAR_COUNT - 1);
    const height = widthPx * (0.2 + 0.15 * Math.abs(Math.sin(phase)));
    const centerY = SIZE_PX / 2 - 0.19 * widthPx * Math.cos(phase);
    return `M${left + (barIndex + 0.5) * pitch} ${centerY - height / 2}v${height}`;
  });

  return `
    <linearGradient id="bars" gradientUnits="userSpaceOnUse" x1="${left}" x2="${left + widthPx}">
      <stop offset="0" stop-color="${PAD_COLORS.teal}"/>
      <stop offset="0.35" stop-color="${PAD_COLORS.blue}"/>
      <stop offset="0.65" stop-color="${PAD_COLORS.purple}"/>
      <stop offset="1" stop-color="${PAD_COLORS.pink}"/>
    </linearGradient>
    <path d="${strokes.join('')}" stroke="url(#bars)" stroke-width="${0.72 * pitch}"
      stroke-linecap="round"/>`;
}

function renderMark(widthPx: number): ReturnType<typeof sharp> {
  const size = `width="${SIZE_PX}" height="${SIZE_PX}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${drawMark(widthPx)}</svg>`;
  return sharp(Buffer.from(svg));
}

async function buildIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await renderMark(740).flatten({ background: BACKGROUND }).toFile(`${OUTPUT_DIRECTORY}/icon.png`);
  // Android masks these two to a circle.
  await renderMark(480).toFile(`${OUTPUT_DIRECTORY}/adaptive-icon.png`);
  await renderMark(720).toFile(`${OUTPUT_DIRECTORY}/splash-icon.png`);
}

void buildIcons();
