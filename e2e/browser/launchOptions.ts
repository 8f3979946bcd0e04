import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Ends the process with a one-line message when Chromium is missing. */
export function getLaunchOptions(): LaunchOptions {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map((command) => which.sync(command, { nothrow: true }))
    .find((path) => path !== null);
  if (!executablePath) {
    console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      // No page can reach a host other than loopback.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      // Android positions glyphs without hinting, and hinting changes where text wraps.
      '--font-render-hinting=none',
    ],
  };
}
