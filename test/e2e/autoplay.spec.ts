import { BROWSER_OPTIONS } from './support/browserOptions';
import { expect, test } from './support/journey';

// The other journeys turn the autoplay rules off, as on a phone. A user's browser has them on.
const args = BROWSER_OPTIONS.args.filter((arg) => !arg.startsWith('--autoplay-policy'));
test.use({ launchOptions: { ...BROWSER_OPTIONS, args } });

test('the first hit starts an output that autoplay rules blocked at launch', async ({
  app,
  speakers,
}) => {
  // A locator or an evaluation would count as a user gesture, so neither may precede the warning.
  await Promise.all([
    app.page.waitForEvent('console', (message) => message.text().includes('AudioContext')),
    app.page.goto('/'),
  ]);

  await app.page.keyboard.press('z');

  await speakers.waitForOutput(100);
  expect(await app.page.evaluate(() => window.speakerTap.context.state)).toBe('running');
});
