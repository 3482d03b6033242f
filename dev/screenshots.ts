// Without options, writes the pictures of the operator's guide. With --all, every screen and state.

import { parseArgs } from 'node:util';

import { run, typedPath } from './command';
import { operatorAt } from './operator';
import { openBuild } from './serve';
import { NOW, tour } from './tour';

const GUIDE = [
  'start',
  'setup',
  'measure',
  'reading',
  'detail-cold',
  'detail-tap',
  'trend',
  'shift',
  'calibration',
  'import-review',
  'proposal',
];

/** Longer than a toast stays up, and than a sheet or a chart takes to draw. */
const WAIT_MS = { toast: 3500, drawing: 350 };

run(async () => {
  const { values } = parseArgs({
    options: {
      all: { type: 'string' },
      size: { type: 'string', default: '1280x800' },
      greek: { type: 'boolean' },
      light: { type: 'boolean' },
      'large-text': { type: 'boolean' },
    },
  });
  const [width, height] = values.size.split('x').map(Number);
  const language = values.greek ? 'el' : 'en';
  const { page, close } = await openBuild(
    { viewport: { width, height }, locale: language, colorScheme: values.light ? 'light' : 'dark' },
    values['large-text'] ? ['--blink-settings=defaultFontSize=32'] : [],
  );
  await page.clock.install({ time: NOW });
  await tour(operatorAt(page), language, async (name) => {
    if (!values.all && !GUIDE.includes(name)) return;
    await page.clock.fastForward(WAIT_MS.toast);
    await page.waitForTimeout(WAIT_MS.drawing);
    await page.screenshot({
      path: `${values.all ? typedPath(values.all) : 'docs/images'}/${name}.png`,
    });
  });
  await close();
});
