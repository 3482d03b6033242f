import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

const onPath = (name: string) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

const find = () =>
  [process.env.CHROMIUM ?? '', ...NAMES.flatMap(onPath), chromium.executablePath()].find(
    existsSync,
  );

function install() {
  const call = (command: string, ...args: string[]) =>
    execFileSync(command, args, { stdio: ['ignore', 2, 2] });
  if (process.getuid?.() === 0 && onPath('apt-get').some(existsSync)) {
    call('apt-get', 'update');
    call('apt-get', 'install', '--yes', 'chromium');
  } else {
    call(process.execPath, require.resolve('@playwright/test/cli'), 'install', 'chromium');
  }
}

/** Finds Chromium, or installs it. If neither works it throws, so that nothing is skipped. */
export function launchOptions(): LaunchOptions & { args: string[] } {
  if (!find()) install();
  const executablePath = find();
  if (!executablePath) throw new Error('No Chromium was found. Set CHROMIUM to its path.');
  return { executablePath, args: QUIET };
}
