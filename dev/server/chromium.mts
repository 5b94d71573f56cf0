import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {LaunchOptions} from 'playwright-core';

/** Finds Chromium through `CHROMIUM_PATH`, then `PATH`, and otherwise uses an installed Chrome. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => [join(directory, 'chromium'), join(directory, 'chromium-browser')])
      .find(existsSync);
  return executablePath ? {executablePath} : {channel: 'chrome'};
}
