import { asPlantLog, samplePlant } from '@/dev/sample-plant';

import { startApp } from './app';
import { offBy } from './heats';

export const plantLog = (heats, options) =>
  asPlantLog(samplePlant(heats + 1, { until: new Date(0), ...options }));

/** An app that holds one of everything that can be stored. */
export async function fullLogbook() {
  const app = await startApp();
  await app.changeBasicSetting('capacity', 170);
  await app.changeSettings({
    alpha: 0.4,
    language: 'el',
    shiftStarts: ['07:00', '19:00'],
  });
  app.typePlantNumber('Α-0099');
  await app.addHeat(0.01, 20);
  await app.resetMemory();
  await app.restartCalibration();
  app.type('lime', '2');
  app.apply('all');
  await app.addHeat(0.5, 0);
  await app.importLog(plantLog(32));
  await app.calibrate();
  await app.settled();

  app.chooseMode('forecast');
  const corrected = await app.readHeat(await app.addHeat(0.01, 30));
  const asBlown = {
    o2Volume: corrected.o2Volume - 50,
    additions: { scrap: 31, lime: 5, ore: 0.2 },
  };
  await app.measure(3, { ...offBy(corrected, 0.02, 3), source: 'sublance', asBlown });
  await app.logReblow(3, { o2Volume: 120, ore: 0 });
  const waiting = await app.readHeat(await app.addHeat());
  await app.logReading(4, { c: 0.4, t: 1610 });
  await app.measure(4, { source: 'lab', t: 1650, takenAt: waiting.createdAt });
  await app.deleteHeat(await app.addHeat());
  await app.writeNote({ at: '2027-01-07T11:00:00.000Z', text: 'Νέα λόγχη "2"\n=1+1 🔥' });
  app.type('hmMass', '131,');
  await app.settled();
  return app;
}
