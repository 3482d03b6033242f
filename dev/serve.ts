import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, type BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';

import { launchOptions } from './chromium';

/** Serves `dist/` on a free loopback port, and starts a browser for it. */
export async function openBuild(args: string[] = []) {
  const server = createServer(sirv('dist', { single: true }));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const options = launchOptions();
  const browser = await chromium.launch({ ...options, args: [...options.args, ...args] });
  return {
    baseURL,
    newPage: (context: BrowserContextOptions) => browser.newPage({ baseURL, ...context }),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
