import which from 'which';

const BROWSER_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the executable in `CHROMIUM_PATH`, or the first Chromium or Chrome on `PATH`. */
export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : BROWSER_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) {
      return executablePath;
    }
  }
  throw new Error(`No browser found (tried ${commands.join(', ')}). Set CHROMIUM_PATH.`);
}
