// Draws every icon and splash image from assets/vessel.json.

import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import vessel from '@/assets/vessel.json';

import { launchOptions } from './chromium';
import { run } from './command';

const DARK = { shell: '#E9EDF1', stream: '#62BAF2', ground: 'none' };
const LIGHT = { shell: '#14191E', stream: '#0A5C98', ground: 'none' };
const TILE = { ...DARK, ground: '#171B20' };

/** `share` is how much of the square the vessel fills. */
const svg = ({ shell, stream, ground }: typeof DARK, share: number) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="${ground}"/>
  <g transform="translate(50 50) scale(${share}) translate(-50 -50)">
    <path d="${vessel.stream}" fill="${stream}"/>
    <path d="${vessel.shell}" transform="${vessel.tilt}" fill="${shell}" fill-rule="evenodd"/>
  </g>
</svg>
`;

const ICON = svg(TILE, 0.68);

const IMAGES: [path: string, pixels: number, drawing: string][] = [
  ['assets/icon.png', 1024, ICON],
  ['assets/adaptive-icon.png', 1024, svg(DARK, 0.5)],
  ['assets/splash-dark.png', 640, svg(DARK, 1)],
  ['assets/splash-light.png', 640, svg(LIGHT, 1)],
  ['public/icon-192.png', 192, svg(TILE, 0.9)],
  ['public/icon-512.png', 512, ICON],
];

run(async () => {
  writeFileSync('assets/icon.svg', ICON);
  const browser = await chromium.launch(launchOptions());
  for (const [path, pixels, drawing] of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<body style="margin:0;display:flex">${drawing}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
});
