import { isExportOverdue } from '@/store/logbook/facts';
import { assess } from '@/store/state/assess';

import { startApp } from '../support/app';

jest.useFakeTimers();

const adviceOf = (app) => app.state().results.assessment?.advice;

test('results follow 300 ms after the last edit', async () => {
  const app = await startApp();
  const before = adviceOf(app);
  app.type('hmMass', '13');
  jest.advanceTimersByTime(200);
  app.type('hmMass', '130');
  jest.advanceTimersByTime(299);
  expect(adviceOf(app)).toBe(before);
  jest.advanceTimersByTime(1);
  expect(adviceOf(app).o2Volume).toBeGreaterThan(before.o2Volume);
});

test('Apply and Save work on what is typed, even inside the 300 ms', async () => {
  const app = await startApp();
  app.type('hmMass', '128');
  app.type('hmSi', '1');
  app.apply('lime');
  expect(app.draft().text.lime).toBe('9.6');
  app.type('hmMass', '100');
  const heat = await app.readHeat(await app.addHeat());
  expect(heat).toMatchObject({ hmMass: 100, basicity: 4.1271, targetT: 1645 });
  expect(heat.predT).not.toBe(1645);
});

test('Undo takes back the Apply and its log for five seconds, and keeps later edits', async () => {
  const app = await startApp();
  app.type('lime', '2');
  app.type('scrap', '20');
  const before = app.draft();
  app.apply('all');
  expect(app.draft().changeLog.length).toBeGreaterThan(1);
  app.type('hmMn', '0,4');
  jest.advanceTimersByTime(4999);
  app.undoApply();
  expect(app.draft()).toMatchObject({ text: { ...before.text, hmMn: '0,4' }, changeLog: [] });

  app.apply('lime');
  jest.advanceTimersByTime(5000);
  app.undoApply();
  expect(app.draft().changeLog).toHaveLength(1);
});

test('a grade refills the targets, and Forecast takes the recipe’s oxygen', async () => {
  const app = await startApp();
  app.chooseGrade('C45');
  expect(app.draft().text).toMatchObject({ targetC: '0.4', targetT: '1625' });
  app.chooseMode('forecast');
  expect(adviceOf(app).predC).toBeCloseTo(0.4, 3);
});

test('a new heat carries the last one over, without its ore', async () => {
  const app = await startApp();
  app.chooseGrade('DD11');
  app.type('hmMass', '131,5');
  app.type('ore', '1');
  app.typePlantNumber(' K-09 ');
  await app.addHeat();
  app.type('hmSi', '0.6');
  const draft = app.draft();
  expect(draft).toMatchObject({
    gradeCode: 'DD11',
    plantNumber: 'K-10',
    text: { hmMass: '131.5', ore: '0' },
  });
  expect(draft.carried).toContain('hmMass');
  expect(draft.carried).not.toContain('hmSi');
});

test('the draft survives a restart and a change of language, as typed', async () => {
  const app = await startApp();
  app.type('hmC', '4.5.1');
  await app.changeSettings({ language: 'el' });
  expect((await app.restart()).draft().text.hmC).toBe('4.5.1');
  expect(await app.saveHeat()).toEqual({ ok: false, refusal: 'invalid' });
});

test('heat numbers are not reused after a delete or an import', async () => {
  const app = await startApp();
  await app.addHeat();
  const backup = await app.exported();
  await app.deleteHeat(await app.addHeat());
  expect(await app.addHeat()).toBe(3);
  await app.restoreFrom(backup);
  expect(await (await app.restart()).addHeat()).toBe(4);
});

test('an export is overdue seven days after the first change that it would hold', async () => {
  const app = await startApp();
  const overdueAfter = (days) =>
    isExportOverdue(app.state().header.facts, new Date(app.clock.time + days * 86_400_000));
  expect(overdueAfter(30)).toBe(false);
  await app.addHeat();
  expect([overdueAfter(6.9), overdueAfter(7)]).toEqual([false, true]);
  const { value: written } = await app.exportBackup();
  app.pick(app.lastShared());
  await app.checkExport(written);
  expect(overdueAfter(30)).toBe(false);
});

test('typed oxygen outlasts a look at Recipe, and typed targets the heat', async () => {
  const app = await startApp();
  app.type('targetT', '1652');
  await app.addHeat();
  app.chooseMode('forecast');
  app.type('o2Volume', '6500');
  app.chooseMode('recipe');
  app.chooseMode('forecast');
  expect(app.draft().text).toMatchObject({ o2Volume: '6500', targetT: '1652' });
});

test('Undo in Forecast gives the oxygen of the charge that it brings back', async () => {
  const app = await startApp();
  app.type('hmTemp', '1450');
  const { o2Volume } = assess(app.state()).advice;
  app.apply('coolant');
  app.chooseMode('forecast');
  expect(Number(app.draft().text.o2Volume)).toBeLessThan(o2Volume - 100);
  app.undoApply();
  expect(app.draft().text.o2Volume).toBe(o2Volume.toFixed(0));
});

test('advice that is typed over leaves the log, and a fresh start can be undone', async () => {
  const app = await startApp();
  const { text } = app.draft();
  app.type('lime', '2');
  app.apply('lime');
  app.type('lime', '3');
  expect(app.draft().changeLog).toEqual([]);
  app.startAfresh();
  expect(app.draft().text).toEqual(text);
  app.undoApply();
  expect(app.draft().text.lime).toBe('3');
});
