// Plays random actions, faults and restarts on the app and on a plain list, and compares the two.

import * as fc from 'fast-check';

import { converterOf } from '@/store/logbook/header';
import { recordOf } from '@/store/state/app-state';

import { startApp } from '../support/app';
import { plantLog } from '../support/full-logbook';
import { offBy } from '../support/heats';

const LOG = plantLog(3);
const NOTE_AT = '2027-01-07T08:00:00.000Z';
const blank = () => ({
  heats: [],
  last: 0,
  resetAfter: 0,
  alpha: 0.3,
  past: 0,
  note: '',
  model: 'balance',
});

const pick = ({ heats }, n) => heats[n % heats.length];
const amended = (book, heat, change) => ({
  ...book,
  heats: book.heats.map((each) => (each === heat ? { ...heat, ...change } : each)),
});

/** Each starts its action on the app, and gives its outcome with what the list should then be. */
const ACTIONS = {
  save({ app, book }, n) {
    const grade = n % 2 ? 'DD11' : 'C45';
    app.chooseGrade(grade);
    app.chooseMode(n % 3 ? 'recipe' : 'forecast');
    app.apply('all');
    if (n % 5 === 0) app.undoApply();
    const heat = { number: book.last + 1, grade, errT: undefined, half: false, events: 0 };
    return [app.saveHeat(), { ...book, last: heat.number, heats: [...book.heats, heat] }];
  },
  async measure({ app, book }, n, heat = pick(book, n)) {
    const errT = (n % 141) - 70;
    return (
      heat && [
        app.measure(heat.number, offBy(await app.readHeat(heat.number), 0, errT)),
        amended(book, heat, { errT, half: false }),
      ]
    );
  },
  measureHalf({ app, book }, n, heat = pick(book, n)) {
    const entry = { source: 'lab', t: 1650, takenAt: app.now().toISOString() };
    return (
      heat &&
      heat.errT === undefined && [
        app.measure(heat.number, entry),
        amended(book, heat, { half: true }),
      ]
    );
  },
  logEvent({ app, book }, n, heat = pick(book, n)) {
    const log = () =>
      n % 2
        ? app.logReading(heat.number, { c: 0.3, t: 1600 })
        : app.logReblow(heat.number, { o2Volume: 90, ore: 0 });
    return heat && [log(), amended(book, heat, { events: heat.events + 1 })];
  },
  remove: ({ app, book }, n, heat = pick(book, n)) =>
    heat && [
      app.deleteHeat(heat.number),
      { ...book, heats: book.heats.filter((each) => each !== heat) },
    ],
  reset: ({ app, book }) => [app.resetMemory(), { ...book, resetAfter: book.last }],
  alpha: ({ app, book }, n, alpha = ((n % 5) + 1) / 10) => [
    app.changeSettings({ alpha }),
    { ...book, alpha },
  ],
  model: ({ app, book }, n, model = n % 4 ? 'balance' : 'linear') => [
    app.changeSettings({ model }),
    { ...book, model },
  ],
  calibration: ({ app, book }, n) => [
    [app.calibrate, app.removeCalibration, app.restartCalibration][n % 3](),
    book,
  ],
  note: ({ app, book }, n) => [
    app.writeNote({ at: NOTE_AT, text: String(n) }),
    { ...book, note: String(n) },
  ],
  history: ({ app, book }) =>
    book.past
      ? [app.removeImport(app.state().header.facts.imports[0].id), { ...book, past: 0 }]
      : [app.importLog(LOG), { ...book, past: 3 }],
  async export(world) {
    world.backup = { text: await world.app.exported(), book: world.book };
  },
  restore: ({ app, book, backup }) =>
    backup && [
      app.restoreFrom(backup.text),
      { ...backup.book, last: Math.max(book.last, backup.book.last) },
    ],
  deleteAll: ({ app }, n) => n % 3 === 0 && [app.deleteAllData(), blank()],
  async restart(world) {
    world.app = await world.app.restart();
  },
};

async function bookOf(app) {
  const { header } = app.state();
  const notes = await app.readNotes({
    start: Date.parse(NOTE_AT),
    end: Date.parse(NOTE_AT) + 1,
  });
  return {
    heats: (await app.allHeats()).map((heat) => ({
      number: heat.number,
      grade: heat.grade.code,
      errT: heat.measurement?.errT,
      half: Boolean(heat.pending),
      events: heat.events.filter(({ kind }) => kind !== 'turndown').length,
    })),
    last: header.facts.lastNumber,
    resetAfter: converterOf(header).resets.at(-1)?.afterNumber ?? 0,
    alpha: header.settings.alpha,
    model: header.settings.model,
    past: header.facts.imports[0]?.heats ?? 0,
    note: notes[0]?.text ?? '',
  };
}

async function expectToMatch({ app, book }) {
  expect(await bookOf(app)).toEqual(book);
  const { overview, unreadableKeys } = app.state();
  const waiting = book.heats.filter(({ errT }) => errT === undefined);
  expect([overview.heats, overview.waiting, unreadableKeys]).toEqual([
    book.heats.length,
    waiting.length,
    [],
  ]);
  expect(await app.list({ status: 'predicted', grade: 'C45' }, 99)).toHaveLength(
    waiting.filter(({ grade }) => grade === 'C45').length,
  );

  // The list knows no physics, so it can tell the bias only while no error has to be taken again.
  if (
    app.calibration() ||
    recordOf(app.state()).measured.some((heat) => heat.calibration || heat.model !== book.model)
  )
    return;
  const memory = book.heats
    .filter(({ number, errT }) => number > book.resetAfter && Math.abs(errT) <= 60)
    .slice(-10);
  expect(app.bias().t).toBeCloseTo(
    memory.reduce(
      (bias, { errT }) => Math.max(-25, Math.min(25, bias + book.alpha * (errT - bias))),
      0,
    ),
    8,
  );
}

const steps = fc.record({
  action: fc.noBias(
    fc.constantFrom(...Object.keys(ACTIONS), ...Array(6).fill('save'), ...Array(5).fill('measure')),
  ),
  n: fc.nat(999),
  fault: fc.option(
    fc.tuple(fc.constantFrom('fail', 'cut', 'cutAfter'), fc.integer({ min: 1, max: 6 })),
    { freq: 2 },
  ),
});

test('the app and the list agree after every step', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 47, 997),
      fc.array(steps, { minLength: 30, maxLength: 50 }),
      async (last, sequence) => {
        const world = { app: await startApp(), book: { ...blank(), last } };
        // Near the end of a page, or of a block of the index.
        await world.app.restoreFrom(
          (await world.app.exported()).replace('"lastNumber":0', `"lastNumber":${last}`),
        );

        for (const { action, n, fault } of sequence) {
          if (fault) world.app.storage.breakAt(...fault);
          const [acting, changed] = (await ACTIONS[action](world, n)) || [{ ok: true }, world.book];
          const outcome = await acting;
          await world.app.settled();
          expect(outcome.refusal).toBe(outcome.ok || !fault ? undefined : 'notSaved');
          if (outcome.ok) world.book = changed;

          world.app.storage.fault = null;
          if (fault && fault[0] !== 'fail') {
            world.app = await world.app.restart();
            const found = await bookOf(world.app);
            expect([world.book, changed]).toContainEqual(found);
            world.book = found;
          }
          await expectToMatch(world);
        }
      },
    ),
    { numRuns: fc.readConfigureGlobal().numRuns / 5 },
  ));
