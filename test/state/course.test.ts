import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { readChargeForm, readMeasurementForm } from '@/store/formats/heat-forms';
import { formKey } from '@/store/formats/typed-forms';
import { isOutlier } from '@/store/learning/bias';
import { courseOf } from '@/store/logbook/course';
import { assessUpdate } from '@/store/logbook/events';
import { measure, modelErrorOf } from '@/store/logbook/measurement';
import { wouldTeach } from '@/store/logbook/memory';
import { advisedAmounts, nextStep } from '@/store/logbook/next-step';
import { blankNote, shiftAt } from '@/store/logbook/shift';
import { steelYield, tonnesOf } from '@/store/model/charge';
import { NO_CHEMISTRY } from '@/store/model/residuals';
import { NO_FILTER, recordOf } from '@/store/state/app-state';

import { startApp } from '../support/app';
import { between, planWith, savedHeat } from '../support/heats';

const ALL_TIME = { start: 0, end: Date.parse('2100-01-01') };

async function withHeat() {
  const app = await startApp();
  const saved = await app.readHeat(await app.addHeat());
  const heat = () => app.readHeat(1);
  return {
    ...app,
    saved,
    heat,
    step: async () => nextStep(await heat(), { history: {}, chemistry: NO_CHEMISTRY }),
    /** Through the form, so that As blown is what it prefills. */
    enter: async (typed) =>
      app.measure(1, readMeasurementForm(typed, await heat(), 'en', app.now()).entry),
  };
}

test('a temperature alone outdates an earlier reading, and assumes the predicted carbon', async () => {
  const app = await withHeat();
  await app.logReading(1, { c: 0.4, t: 1610 });
  await app.enter({ t: '1646' });
  expect(await app.step()).toMatchObject({
    headline: 'tap',
    carbonAssumed: true,
    sample: { c: 0.125 },
  });
});

test('a measurement typed in the reading’s minute still comes after it', async () => {
  const app = await withHeat();
  app.clock.time += 30_000;
  await app.logReading(1, { c: 0.25, t: 1640 });
  await app.enter({ c: '0.12', t: '1622', time: '1201' });
  expect((await app.step()).finish).toMatchObject({
    verdict: 'blow',
    coolant: expect.not.objectContaining({ ore: expect.anything() }),
  });
});

test('a reading with the counter says where to stop, and following it fills As blown', async () => {
  const app = await withHeat();
  await app.logReading(1, { c: 0.4, t: 1640, counter: 6200 });
  const { stopAt, finish } = await app.step();
  expect(stopAt).toBe(6200 + Math.round(finish.o2Volume));
  await app.logEvent(1, { kind: 'followed', ...advisedAmounts(finish) });
  await app.enter({ c: '0.12', t: '1645' });
  expect((await app.heat()).measurement.asBlown).toMatchObject({
    o2Volume: stopAt,
    additions: finish.coolant,
  });
  expect((await app.readReport(ALL_TIME)).reblows).toBe(0);
});

test('what was logged before the measurement is not added to its As blown again', async () => {
  const app = await withHeat();
  await app.logReblow(1, { o2Volume: 595, ore: 4 });
  await app.enter({ c: '0.17', t: '1690', o2Volume: '6600', ore: '4' });
  expect((await app.readReport(ALL_TIME)).oxygenNm3PerTonne).toBe(6600 / steelYield(app.saved));
  expect((await app.step()).finish.coolant.ore).toBeGreaterThan(1);
});

test('the sample after a reblow puts the heat in its window, and teaches nothing', async () => {
  const app = await withHeat();
  await app.enter({ c: '0.15', t: '1615' });
  const bias = app.bias();
  await app.logReblow(1, { o2Volume: 400 });
  expect((await app.step()).headline).toBe('sampleAgain');
  await app.logReading(1, { c: 0.09, t: 1641 });
  expect([app.bias(), (await app.readReport(ALL_TIME)).inWindow]).toEqual([bias, 1]);
});

test('the lab may take Tap’s place, and never touches the bias or the calibration', async () => {
  const app = await withHeat();
  for (let i = 0; i < 5; i++) await app.addHeat(0, 9);
  await app.enter({ c: '0.12', t: '1650' });
  await app.calibrate();
  const before = [app.bias(), app.calibration(), recordOf(app.state()).hitRates];
  expect(await app.step()).toMatchObject({ headline: 'tap', likelyP: expect.closeTo(0.012, 2) });
  await app.enter({ p: '0.031' });
  await app.settled();
  expect(await app.step()).toMatchObject({ headline: 'overLimit', finish: { verdict: 'tap' } });
  expect([app.bias(), app.calibration(), recordOf(app.state()).hitRates]).toEqual(before);
});

test('a heat whose phosphorus may be over the limit waits for the lab', async () => {
  const heat = savedHeat({ plan: planWith({ hmP: 0.16, lime: 3 }) });
  const measured = measure(
    heat,
    { source: 'sublance', takenAt: heat.createdAt, c: 0.07, t: 1670 },
    new Date(heat.createdAt),
  );
  expect(nextStep(measured.value, { history: {}, chemistry: NO_CHEMISTRY }).headline).toBe(
    'waitForLab',
  );
});

test('a spoilt heat teaches nothing until the switch is off again', async () => {
  const app = await withHeat();
  await app.enter({ c: '0.125', t: String(app.saved.predT + 20) });
  const taught = async (spoilt) => (
    await app.markSpoilt(1, spoilt),
    await app.settled(),
    [app.bias().t, app.learned().heats.length]
  );
  expect([await taught(true), await taught(false)]).toEqual([
    [0, 0],
    [6, 1],
  ]);
});

test('an updated charge is only added to, keeps its first prediction, and is the one judged', async () => {
  const app = await withHeat();
  const update = (typed) =>
    assessUpdate(app.saved, readChargeForm(typed, app.saved, 'en').plan, NO_CHEMISTRY);
  expect(update({ scrap: '36', ore: '1', lime: '9' }).advice.suggestions.all).toBeNull();
  await app.updateCharge(1, update({ hmTemp: '1380' }));
  const { predT, events } = await app.heat();
  expect([predT > app.saved.predT + 20, events[0].predT]).toEqual([true, app.saved.predT]);
  await app.enter({ c: '0.125', t: String(predT + 10) });
  expect(app.bias().t).toBe(3);
  expect((await app.updateCharge(1, update({}))).refusal).toBe('turnedDown');
});

test('half a measurement can be an outlier, logs its changes, and can be cleared', async () => {
  const app = await withHeat();
  expect(isOutlier(modelErrorOf(app.saved, { t: 1945 }))).toBe(true);
  await app.enter({ t: '1945' });
  await app.enter({ t: '1645' });
  await app.removeLastEvent(1);
  expect(await app.heat()).toMatchObject({
    pending: undefined,
    events: [],
    changeLog: [
      { from: 1945, to: 1645 },
      { from: 1645, to: null },
    ],
  });
});

test('a locked heat keeps its reblow', async () => {
  const app = await withHeat();
  await app.enter({ c: '0.2', t: '1640' });
  await app.logReblow(1, { o2Volume: 200 });
  app.clock.time += 25 * 3_600_000;
  expect((await app.removeLastEvent(1)).refusal).toBe('tooLate');
});

test('an outlier under the heat’s own model is said to teach if the model in use clears it', async () => {
  const app = await startApp();
  await app.changeSettings({ model: 'linear' });
  const heat = await app.readHeat(await app.addHeat());
  const teaches = () => wouldTeach(heat, { c: 0.1, t: 1670 }, app.state().header);
  expect(teaches()).toBe(false);
  await app.changeSettings({ model: 'balance' });
  expect(teaches()).toBe(true);
});

test('a typed measurement outlasts a restart, and an abandoned correction does not', async () => {
  const app = await withHeat();
  for (const form of ['measure', 'correct'])
    app.typeInForm(formKey(app.saved, form), () => ({ t: '16' }));
  await app.settled();
  expect((await app.restart()).state().forms).toEqual({
    [formKey(app.saved, 'measure')]: { t: '16' },
  });
});

test('a finished shift keeps its closing bias, and the next crew finds its note', async () => {
  const app = await startApp();
  const shift = shiftAt(app.clock.time, app.state().header.settings.shiftStarts);
  await app.addHeat(0, 10);
  await app.writeNote({ ...blankNote(shift), text: 'Lance 2 leaks' });
  app.clock.time = shift.end;
  await app.changeSettings({ alpha: 0.5 });
  await app.resetMemory();
  await app.addHeat();
  expect((await app.readReport(shift)).biases).toMatchObject([
    { atStart: { t: 0 }, atEnd: { t: 3 } },
  ]);
  expect((await app.readLastNote()).text).toBe('Lance 2 leaks');
});

test('whatever the order of events and the clock, page, learning, CSV and report agree on the totals', () => {
  const steps = fc.record({
    kind: fc.constantFrom('reading', 'add', 'add', 'half', 'whole', 'asBlown', 'remove'),
    oxygen: between(1, 500, 0),
    ore: between(0, 1, 0),
    counter: fc.option(between(5000, 7000, 0), { nil: undefined }),
    minutes: between(-50, 50, 0),
  });

  /** The same sums, by plain arithmetic. */
  function totalsOf(log, saved, typedOxygen) {
    const turndown = log.some(({ kind }) => kind === 'turndown')
      ? log.findIndex(({ kind }) => kind === 'turndown')
      : log.length;
    const added = (entries) => entries.filter(({ kind }) => kind === 'add');
    let [oxygen, counter] = [saved.o2Volume, undefined];
    for (const entry of log.slice(0, turndown)) {
      if (entry.kind === 'reading')
        [counter, oxygen] = [entry.counter, Math.max(oxygen, entry.counter ?? 0)];
      else if (counter) oxygen = counter += entry.oxygen;
    }
    const before = [typedOxygen ?? oxygen, sumBy(added(log.slice(0, turndown)), 'ore')];
    return {
      before,
      all: [before[0] + sumBy(added(log.slice(turndown)), 'oxygen'), sumBy(added(log), 'ore')],
    };
  }

  return fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 4, maxLength: 12 }), async (script) => {
      const app = await withHeat();
      const log = [];
      let [whole, typedOxygen] = [false, undefined];
      for (const step of script) {
        app.clock.time += step.minutes * 60_000;
        const turnedDown = log.some(({ kind }) => kind === 'turndown');
        if (step.kind === 'reading') await app.logReading(1, { t: 1620, counter: step.counter });
        if (step.kind === 'add')
          await app.logEvent(1, {
            kind: turnedDown ? 'reblow' : 'followed',
            o2Volume: step.oxygen,
            additions: { ore: step.ore },
          });
        if (['reading', 'add'].includes(step.kind)) log.push(step);
        else if (step.kind === 'remove') {
          await app.removeLastEvent(1);
          if (!(whole && log.at(-1).kind === 'turndown') && log.pop()?.kind === 'turndown')
            typedOxygen = undefined;
        } else {
          await app.enter({
            t: '1640',
            ...{ whole: { c: '0.1' }, asBlown: { o2Volume: '6666' } }[step.kind],
          });
          whole ||= step.kind === 'whole';
          if (step.kind === 'asBlown') typedOxygen = 6666;
          if (!turnedDown) log.push({ kind: 'turndown' });
        }
      }
      await app.exportList(NO_FILTER);
      await app.settled();

      const { before, all } = totalsOf(log, app.saved, typedOxygen);
      const amounts = (blown) => [blown.o2Volume, tonnesOf(blown, 'ore')];
      const [row] = Papa.parse(app.lastShared(), { header: true, dynamicTyping: true }).data;
      expect(amounts(courseOf(await app.heat()).total)).toEqual(all);
      expect(app.learned().heats.map(amounts)).toEqual(whole ? [before] : []);
      expect([
        row['Oxygen (Nm³)'] + row['Reblown (Nm³)'],
        row['Iron ore (t)'] + row['Added after turndown (t)'],
      ]).toEqual(all);
      expect((await app.readReport(ALL_TIME)).oxygenNm3PerTonne).toBeCloseTo(
        all[0] / steelYield(app.saved),
        9,
      );
    }),
    { numRuns: fc.readConfigureGlobal().numRuns / 2 },
  );
});

describe('carbon that was not measured', () => {
  const NO_LAB = { history: {}, chemistry: NO_CHEMISTRY };
  async function blowing() {
    const app = await startApp();
    const heat = await app.readHeat(await app.addHeat());
    return { app, heat, step: async () => nextStep(await app.readHeat(1), NO_LAB) };
  }

  test('is that at the counter, so a blow is not stopped early on a temperature alone', async () => {
    const { app, heat, step } = await blowing();
    await app.logReading(1, { t: 1635, counter: heat.o2Volume - 900 });
    expect(
      Math.abs(
        (await step()).stopAt + 150 * ((await step()).finish.coolant.ore ?? 0) - heat.o2Volume,
      ),
    ).toBeLessThan(200);
  });

  test('is carried on from the last reading by what was blown since', async () => {
    const { app, heat, step } = await blowing();
    await app.logReading(1, { c: 0.15, t: 1590, counter: 6400 });
    const { finish } = await step();
    await app.logEvent(1, { kind: 'followed', ...advisedAmounts(finish) });
    await app.measure(1, {
      source: 'lab',
      takenAt: heat.createdAt,
      t: 1642,
      asBlown: courseOf(await app.readHeat(1)).atTurndown,
    });
    expect((await step()).sample.c).toBeCloseTo(finish.predC, 2);
    expect(finish.predC).toBeLessThan(0.08);
  });

  test('and the lab’s phosphorus does not outlast a reblow', async () => {
    const { app, heat, step } = await blowing();
    await app.measure(1, { source: 'lab', takenAt: heat.createdAt, c: 0.3, t: 1620, p: 0.04 });
    await app.logReblow(1, { o2Volume: 500 });
    await app.logReading(1, { c: 0.12, t: 1645 });
    expect((await step()).overLimit).toEqual([]);
  });
});
