import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, type BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';

import { launchOptions } from './chromium';

/** Serves a web build on a free loopback port, to a browser whose new profile is on disk like a user's. */
export async function openBuild(
  context: BrowserContextOptions,
  flags: string[] = [],
  build = 'dist',
) {
  const server = createServer(sirv(build, { single: true }));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const { args, ...launch } = launchOptions();
  const browser = await chromium.launchPersistentContext('', {
    ...launch,
    ...context,
    args: [...args, ...flags],
    baseURL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  });
  return {
    page: await browser.newPage(),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
