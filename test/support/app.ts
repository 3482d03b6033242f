import pickBy from 'lodash/pickBy';

import { fileOf } from '@/dev/file-of';
import { headlessDevice } from '@/dev/headless-device';
import { asBackup, textOf } from '@/dev/sample-plant';
import { converterOf } from '@/store/logbook/header';
import { createApp } from '@/store/state/app';
import { draftOf, learnedOf, NO_FILTER, recordOf } from '@/store/state/app-state';

import { faultyStore } from './faulty-store';
import { offBy } from './heats';

let ids = 0;

/** The app without its screens, on a device that the test controls. */
export async function startApp(
  storage = faultyStore(),
  clock = { time: Date.parse('2027-01-07T10:00:00Z') },
  device = {},
) {
  const shared = [];
  let picked = null;
  const app = createApp({
    ...headlessDevice(storage),
    now: () => new Date(clock.time),
    newId: () => `new-${++ids}`,

    pickFile: async () => picked,
    shareFile: async (name, kind, content) => void shared.push(await textOf(content)),
    ...device,
  });
  await app.actions.open();
  await app.settled();

  const { actions } = app;
  const driver = {
    ...actions,
    type: (field, text) => actions.type(field, () => text),
    draft: () => draftOf(app.store.getState()),
    learned: () => learnedOf(app.store.getState()),
    calibration: () =>
      converterOf(app.store.getState().header).calibrations[
        app.store.getState().header.settings.model
      ],
    list: async (filter, rows = Infinity) =>
      (await actions.readList({ filter: { ...NO_FILTER, ...filter }, rows })).heats,
    logReading: (number, sample) => actions.logEvent(number, { kind: 'reading', ...sample }),
    logReblow: (number, { o2Volume = 0, ...additions }) =>
      actions.logEvent(number, { kind: 'reblow', o2Volume, additions: pickBy(additions) }),
    storage,
    clock,
    settled: app.settled,
    state: app.store.getState,
    subscribe: app.store.subscribe,
    bias: () => recordOf(app.store.getState()).memory.bias,
    allHeats: async () => [...(await driver.list())].reverse(),
    lastShared: () => shared.at(-1),
    pick: (content, name = 'file') => (picked = fileOf(name, content)),

    /** On a copy of the storage, so that nothing left running in the old app reaches the new one. */
    restart: () => startApp(faultyStore(storage.data), clock),

    async addHeat(c, t) {
      clock.time += 60_000;
      const { value: number } = await actions.saveHeat();
      if (c !== undefined)
        await actions.measure(number, offBy(await actions.readHeat(number), c, t));
      return number;
    },

    async exported() {
      await actions.exportBackup();
      return shared.at(-1);
    },

    async restoreFrom(backup) {
      driver.pick(typeof backup === 'string' ? backup : await textOf(asBackup(backup)));
      return actions.restore((await actions.openBackup()).value);
    },

    async importLog(text, answers = {}, constants = {}) {
      driver.pick(text, 'log.csv');
      const log = (await actions.openLog()).value;
      const mapping = { ...log.mapping, constants: { ...log.mapping.constants, ...constants } };
      const preview = await actions.previewImport({ log, mapping, ...answers });
      if (!preview) return null;
      const { added, mended } = preview.counts;
      return {
        ...preview.counts,
        leftOut: preview.leftOut,
        ...(added + mended > 0 && (await actions.importHistory(preview))),
      };
    },

    async commission(text, unticked = []) {
      await driver.importLog(text);
      const proposal = await actions.readProposal();
      await actions.acceptProposal(proposal.filter(({ key }) => !unticked.includes(key)));
      await app.settled();
      return proposal;
    },
  };
  return driver;
}
