import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';

import { operatorAt } from '@/dev/operator';

/** For each colour, the pixels of a control's picture that are close to it. */
export async function pixelsOf(control, colours) {
  const png = (await control.screenshot()).toString('base64');
  return control.page().evaluate(
    async ([data, wanted]) => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(atob(data), (c) => c.charCodeAt(0))]),
      );
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const bytes = canvas.getImageData(0, 0, image.width, image.height).data;
      return wanted.map((rgb) =>
        [...Array(bytes.length / 4).keys()]
          .filter((i) =>
            rgb.every((value, channel) => Math.abs(bytes[4 * i + channel] - value) < 4),
          )
          .map((i) => ({ x: i % image.width, y: Math.floor(i / image.width) })),
      );
    },
    [png, colours],
  );
}

/** As the light theme draws them. */
export const INK = {
  point: [20, 25, 30],
  bias: [10, 92, 152],
  outlier: [116, 70, 0],
  band: [219, 222, 225],
};

export const test = base.extend({
  /** Every test fails on an uncaught error, or on a request for anything but the app's own files. */
  context: async ({ context, baseURL }, provide) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL || request.method() !== 'GET')
        faults.push(request.url());
    });
    await provide(context);
    expect(faults).toEqual([]);
  },

  startsAt: ['2027-01-07T10:00:00+02:00', { option: true }],

  ui: async ({ page, context, startsAt }, provide) => {
    const operator = operatorAt(page);
    const { control, tap } = operator;
    await page.clock.install({ time: new Date(startsAt) });
    await page.goto('/');
    await provide({
      ...operator,
      expectText: (id, text) => expect(control(id)).toHaveText(text),
      expectWords: (words) => expect(page.getByText(words, { exact: true })).toBeVisible(),
      expectValue: (field, value) => expect(control(`input-${field}`)).toHaveValue(value),
      expectDisabled: (id) => expect(control(id)).toBeDisabled(),
      expectCharts: () =>
        expect
          .poll(async () => (await pixelsOf(control('chart-t'), [INK.band]))[0].length)
          .toBeGreaterThan(3000),

      async download(id) {
        const [file] = await Promise.all([page.waitForEvent('download'), tap(id)]);
        return readFileSync(await file.path(), 'utf8');
      },

      async offline(work) {
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await context.setOffline(true);
        await page.reload();
        await work();
      },
    });
  },
});

export const storedValues = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return result(
      (await result(indexedDB.open('turndown')))
        .transaction('values')
        .objectStore('values')
        .getAll(),
    );
  });

/** Keeps storage busy until the function that it gives is called. */
export async function holdStorage(page) {
  await page.evaluate(async () => {
    const opening = indexedDB.open('turndown');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const values = opening.result.transaction('values', 'readwrite').objectStore('values');
    const hold = () => window.letGo || (values.count().onsuccess = hold);
    hold();
  });
  return () => page.evaluate(() => (window.letGo = true));
}
