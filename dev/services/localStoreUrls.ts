import { isHttpsUrl } from '@/src/catalogue/storeUrls';

/** The local store has no certificate, so development also accepts plain HTTP on loopback. */
export function isHttpsOrLoopbackUrl(url: string): boolean {
  return isHttpsUrl(url) || /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/\S*)?$/i.test(url);
}
