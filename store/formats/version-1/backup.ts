import { V1, V1_BACKUP_RECORDS } from './schemas';
import { upgradeCalibration, upgradeHeader, upgradeHeat, upgradePastHeat } from './upgrade';
import { mapInSteps, type Steps } from '../../learning/steps';
import { instant } from '../../logbook/fields';
import {
  backupFrom,
  checkedFrame,
  checkedLists,
  joinHeats,
  type Backup,
  type BackupJson,
} from '../backup/check';

const frameSchema = V1.cover.extend({ exportedAt: instant });

export function* readVersion1(json: BackupJson): Steps<Backup> {
  const frame = checkedFrame(json, frameSchema);
  const lists = yield* checkedLists(json, V1_BACKUP_RECORDS);
  const calibrations = lists.calibrations.map(upgradeCalibration);
  const heats = yield* joinHeats(lists, ({ status, calibration: place, ...heat }, own) => {
    const calibration = place === null ? null : calibrations.at(place);
    return calibration === undefined
      ? undefined
      : upgradeHeat({ ...heat, ...own, calibration: null }, calibration);
  });
  const pastHeats = yield* mapInSteps(lists.pastHeats, (heat) => ({
    importId: heat.importId,
    heat: upgradePastHeat(heat),
  }));
  return backupFrom(frame.exportedAt, upgradeHeader(frame), {
    heats,
    pastHeats,
    notes: lists.notes,
  });
}
