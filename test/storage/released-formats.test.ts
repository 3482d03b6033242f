// The fixtures are frozen: each is what one released format version wrote. Never regenerate them.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import omit from 'lodash/omit';

import { startApp } from '../support/app';
import { faultyStore } from '../support/faulty-store';

const FIXTURES = join(__dirname, '../fixtures');

describe.each(readdirSync(FIXTURES).filter((name) => name.startsWith('version-')))(
  '%s',
  (version) => {
    const [storage, backup] = ['storage.json', 'backup.json'].map((name) =>
      readFileSync(join(FIXTURES, version, name), 'utf8'),
    );
    const { modelState, ...exported } = JSON.parse(backup);
    // A fit is kept by field from version 2 on; `upgrade.test.ts` checks what it then advises.
    const records = omit(
      exported,
      'schemaVersion',
      'exportedAt',
      'lastExportAt',
      'unexportedSince',
      'calibration',
      'calibrations',
    );

    async function expectWhole(app) {
      expect(JSON.parse(await app.exported())).toMatchObject(records);
      expect(app.state()).toMatchObject({
        unreadableKeys: [],
        overview: {
          heats: exported.heats.length,
          waiting: 1,
          converters: { first: { memory: { heatIds: modelState.memoryHeatIds } } },
        },
      });
      expect(await app.addHeat(0, 0)).toBe(exported.lastNumber + 1);
    }

    test('its storage opens whole, with the draft and a change that was still in the journal', async () => {
      const app = await startApp(faultyStore(Object.entries(JSON.parse(storage))));
      expect(app.draft().text.hmMass).toBe('131,');
      await expectWhole(app);
    });

    test('its backup imports whole', async () => {
      const app = await startApp();
      await app.restoreFrom(backup);
      await expectWhole(app);
    });
  },
);
