import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else one on PATH, else Playwright's own. */
export const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

/** `camera` is a file to play (MJPEG or Y4M), 'denied', or absent for a device with none. */
export const launchBrowser = camera => {
  const fakeDevice = '--use-fake-device-for-media-stream';
  const cameraArgs = {
    undefined: [
      '--use-fake-ui-for-media-stream',
      `${fakeDevice}=device-count=0`,
    ],
    denied: ['--use-fake-ui-for-media-stream=deny', fakeDevice],
  }[camera] ?? [
    '--use-fake-ui-for-media-stream',
    fakeDevice,
    `--use-file-for-fake-video-capture=${camera}`,
  ];
  return chromium.launch({
    executablePath,
    args: [
      // No test may reach beyond this machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...cameraArgs,
    ],
  });
};
