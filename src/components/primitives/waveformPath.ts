export const BAR_WIDTH_PT = 2;
const BAR_PITCH_PT = 3;
const MIN_BAR_HEIGHT_PT = 1;

/** The number of bars that a waveform of `width` points draws. */
export function countWaveformBars(width: number): number {
  return Math.floor(width / BAR_PITCH_PT);
}

/** Returns an SVG path of mirrored vertical strokes; each shows the highest peak that it covers. */
export function buildWaveformPath(
  peaks: ArrayLike<number>,
  fullScale: number,
  width: number,
  height: number,
): string {
  const barCount = peaks.length === 0 ? 0 : countWaveformBars(width);
  let path = '';
  for (let barIndex = 0; barIndex < barCount; barIndex += 1) {
    const startIndex = Math.floor((barIndex * peaks.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * peaks.length) / barCount);
    let peak = peaks[startIndex];
    for (let index = startIndex + 1; index < endIndex; index += 1) {
      peak = Math.max(peak, peaks[index]);
    }
    const barHeight = Math.max(MIN_BAR_HEIGHT_PT, Math.min(1, peak / fullScale) * height);
    const x = ((barIndex + 0.5) * width) / barCount;
    path += `M${x.toFixed(1)} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`;
  }
  return path;
}
