import {
  backupFrom,
  checkedFrame,
  checkedLists,
  Damaged,
  joinHeats,
  type Backup,
  type BackupJson,
} from './check';
import { parseBackup } from './parse';
import { BACKUP_LIMIT_MEGABYTES, frameSchema, nested, RECORDS } from './schema';
import { mapInSteps, runPaced, type Steps } from '../../learning/steps';
import { withTurndownPlaced } from '../../logbook/events';
import { CAPACITY } from '../../logbook/facts';
import { accepted, refused, type Outcome, type Progress } from '../../logbook/outcome';
import { MEGABYTE, type SourceFile } from '../file';
import { recordsAt } from '../shared-records';
import { SCHEMA_VERSION } from '../version';
import { readVersion1 } from '../version-1/backup';

export type BackupRefusal =
  | { cause: 'tooLarge' | 'tooManyHeats' | 'notABackup' | 'newerVersion' | 'brokenOff' }
  | { cause: 'damaged'; where: string };

function* readCurrent(json: BackupJson): Steps<Backup> {
  const { exportedAt, settings, converters, ...facts } = checkedFrame(json, frameSchema);
  const lists = yield* checkedLists(json, RECORDS);
  const heats = yield* joinHeats(lists, ({ status, ...saved }, own) => {
    const shared = recordsAt(saved, lists);
    return shared && withTurndownPlaced({ ...nested(saved), ...own, ...shared });
  });
  const pastHeats = yield* mapInSteps(lists.pastHeats, ({ importId, ...heat }) => ({
    importId,
    heat: nested(heat),
  }));
  return backupFrom(
    exportedAt,
    { settings, converters, facts },
    { heats, pastHeats, notes: lists.notes },
  );
}

const READERS = new Map<unknown, typeof readCurrent>([
  [1, readVersion1],
  [SCHEMA_VERSION, readCurrent],
]);

/** Reads and checks a whole backup, of any released version. It writes nothing. */
export async function readBackup(
  file: SourceFile,
  progress: Progress,
): Promise<Outcome<Backup, BackupRefusal>> {
  if (file.size > BACKUP_LIMIT_MEGABYTES * MEGABYTE) return refused({ cause: 'tooLarge' });

  const { json, whole, isBackup } = await parseBackup(file, progress);
  const version = json.get('schemaVersion');
  if (!isBackup) return refused({ cause: 'notABackup' });
  if (typeof version === 'number' && version > SCHEMA_VERSION)
    return refused({ cause: 'newerVersion' });
  if (!whole && (version === undefined || READERS.has(version)))
    return refused({ cause: 'brokenOff' });
  const overfull = (name: 'heats' | 'pastHeats', list = json.get(name)) =>
    Array.isArray(list) && list.length > CAPACITY[name];
  if (overfull('heats') || overfull('pastHeats')) return refused({ cause: 'tooManyHeats' });

  const read = READERS.get(version);
  if (!read) return refused({ cause: 'damaged', where: 'schemaVersion' });
  return runPaced(read(json), () => progress(1)).then(accepted, (error: unknown) => {
    if (error instanceof Damaged) return refused({ cause: 'damaged', where: error.message });
    throw error;
  });
}
