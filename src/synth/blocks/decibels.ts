export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}
