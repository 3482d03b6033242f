import { readMeasurementForm } from '@/store/formats/heat-forms';
import { isClosed } from '@/store/logbook/clock';
import { measure, predictionError } from '@/store/logbook/measurement';
import { predict } from '@/store/model/prediction';

import { BASE, conditions, forecastOn, measuredHeat, offBy, savedHeat } from '../support/heats';

const heat = savedHeat({ createdAt: '2027-01-07T10:00:30.000Z' });
const NOW = new Date('2027-01-07T10:20:10Z');
const read = (typed, of = heat, now = NOW) =>
  readMeasurementForm({ c: '0,06', t: '1650', ...typed }, of, 'en', now);

test('model error leaves the bias out, prediction error takes it in, and the saved figures add up', () => {
  const biased = savedHeat({ under: conditions({ bias: { c: 0.0065, t: -4.5 } }) });
  expect([biased.predC, biased.modelC, biased.predT - biased.modelT]).toEqual([0.06, 0.053, -5]);
  const measured = measuredHeat(biased, 0.02, 10);
  expect(measured.measurement).toMatchObject({ errC: 0.02, errT: 10 });
  expect(predictionError(measured)).toEqual({ c: 0.013, t: 15 });
});

test('an early stop that the model explains is no model error', () => {
  const o2Volume = heat.o2Volume - 700;
  const { predC, predT } = predict(forecastOn(BASE, o2Volume), conditions());
  const { entry } = read({ c: predC.toFixed(3), t: predT.toFixed(0), o2Volume: String(o2Volume) });
  const measured = measure(heat, entry, NOW).value;
  expect(measured.measurement).toMatchObject({ errC: 0, errT: 0 });
  expect(predictionError(measured).c).toBeGreaterThan(0.1);
  expect(read({}).entry.asBlown).toBeUndefined();
});

describe('the time of a measurement', () => {
  test('defaults to now, in UTC', () => {
    expect(read({}).entry.takenAt).toBe('2027-01-07T10:20:10.000Z');
  });

  test.each([
    ['11:59', 'beforeHeat'],
    ['12:00', null],
    ['1220', null],
    ['12.21', 'inFuture'],
    ['24:00', 'notATime'],
  ])('%s in Athens, for a heat of 12:00:30 at 12:20:10, is %s', (time, problem) => {
    expect(read({ date: '7.1.27', time }).timeProblem).toBe(problem);
  });

  test.each([
    ['03:55', '2026-10-25T00:55:00.000Z'],
    ['03:10', '2026-10-25T01:10:00.000Z'],
  ])('as the clocks go back, %s is the one after the heat', (time, utc) => {
    const night = savedHeat({ createdAt: '2026-10-25T00:50:00.000Z' });
    expect(
      read({ date: '25/10/2026', time }, night, new Date('2026-10-25T01:15:00Z')).entry.takenAt,
    ).toBe(utc);
  });

  test.each([{}, { date: '0701' }, { date: '7,1' }, { date: '070127' }])(
    'at 00:05, 2358 with %j is yesterday',
    (typed) => {
      expect(
        read({ time: '2358', ...typed }, heat, new Date('2027-01-07T22:05Z')).entry.takenAt,
      ).toBe('2027-01-07T21:58:00.000Z');
    },
  );

  test('as they go forward, the skipped hour is refused', () => {
    expect(
      read({ date: '28/03/2027', time: '03:30' }, heat, new Date('2027-03-28T05:00Z')).timeProblem,
    ).toBe('skippedByClockChange');
  });
});

test.each([
  [{ c: '0', t: '1200' }, true],
  [{ c: '5', t: '2200' }, true],
  [{ c: '5.001' }, false],
  [{ dolomite: '999999999' }, false],
  [{ t: '1199' }, false],
  [{ t: '2201' }, false],
  [{ c: '', t: '' }, false],
])('only the impossible is refused: %j', (typed, stored) => {
  expect(read(typed).entry !== null).toBe(stored);
});

test('half a measurement waits, keeps its time, and teaches nothing', () => {
  const waiting = measure(heat, read({ c: '' }).entry, NOW).value;
  expect(waiting.measurement).toBeUndefined();
  const later = new Date('2027-01-07T10:31:00Z');
  const done = measure(waiting, read({}, waiting, later).entry, later).value;
  expect(done.pending).toBeUndefined();
  expect(done.measurement).toMatchObject({
    c: 0.06,
    t: 1650,
    takenAt: NOW.toISOString(),
    enteredAt: later.toISOString(),
  });
});

describe('a correction', () => {
  // The day after this has 25 hours in Athens.
  const first = measuredHeat(savedHeat({ createdAt: '2026-10-24T12:00:00.000Z' }), 0.01, 5);
  const correct = (of, t, now) => measure(of, offBy(of, 0.01, t), new Date(now));

  test('logs the old value', () => {
    expect(correct(first, 9, '2026-10-24T13:00Z').value.changeLog).toEqual([
      {
        at: '2026-10-24T13:00:00.000Z',
        field: 't',
        from: first.modelT + 5,
        to: first.modelT + 9,
        reason: 'correction',
      },
    ]);
  });

  test('has 24 real hours from the first entry', () => {
    const { value: second } = correct(first, 9, '2026-10-25T11:00:00.000Z');
    const closedAt = (time) => isClosed(second, [second], new Date(time));
    expect(['2026-10-25T12:00:00.000Z', '2026-10-25T12:00:00.001Z'].map(closedAt)).toEqual([
      false,
      true,
    ]);
  });
});
