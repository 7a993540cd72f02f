import { findChromium } from './findChromium';

export const BROWSER_OPTIONS = {
  executablePath: findChromium(),
  // A phone needs no gesture before it plays, and tests must not depend on a sound card.
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-audio-output', '--disable-gpu'],
};

export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };
