/** The only kind of address that the phone build accepts, for covers and archives too. */
export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/[^\s/]+(\/\S*)?$/i.test(url);
}
