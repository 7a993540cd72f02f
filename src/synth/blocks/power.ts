/** The last bit of `**` differs between Node versions, which changes the hash of a render. */
export function raiseToPower(positiveBase: number, exponent: number): number {
  return Math.exp(exponent * Math.log(positiveBase));
}
