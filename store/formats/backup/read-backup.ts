import { JSONParser } from '@streamparser/json';

import { runPaced } from '../../learning/steps';
import type { Contents } from '../../logbook/contents';
import { CAPACITY, coverSchema } from '../../logbook/cover';
import { accepted, refused, type Outcome, type Progress } from '../../logbook/outcome';
import { byField } from '../../model/charge';
import { MEGABYTE, readPieces, type SourceFile } from '../file';
import { joinCollections } from './join';
import {
  BACKUP_FORMAT,
  BACKUP_LIMIT_MEGABYTES,
  COLLECTIONS,
  frameSchema,
  RECORDS,
  SCHEMA_VERSION,
  type Collections,
} from './schema';

export type BackupRefusal =
  | { cause: 'tooLarge' | 'tooManyHeats' | 'notABackup' | 'newerVersion' | 'brokenOff' }
  | { cause: 'damaged'; where: string };

export interface Backup {
  exportedAt: string;
  contents: Contents;
}

/** Streams through the file, checking each record as it passes. Its keys may come in any order. */
async function scan(file: SourceFile, progress: Progress) {
  const frame = new Map<unknown, unknown>();
  const lists = byField(COLLECTIONS, (): unknown[] => []);
  const faults: BackupRefusal[] = [];

  const parser = new JSONParser({ paths: ['$.*', ...COLLECTIONS.map((name) => `$.${name}.*`)] });
  parser.onValue = ({ value, key, parent, stack }) => {
    const name = COLLECTIONS.find((each) => each === stack.at(1)?.key);
    if (!name) return void frame.set(key, value);
    if (Array.isArray(parent)) parent.pop();
    if (faults.length > 0) return;

    const record = RECORDS[name].safeParse(value);
    if (record.success) lists[name].push(record.data);
    else {
      const where = [`${name}[${key}]`, ...record.error.issues[0].path].join('.');
      faults.push({ cause: 'damaged', where });
    }
    if (lists.heats.length > CAPACITY.heats || lists.pastHeats.length > CAPACITY.pastHeats) {
      faults.push({ cause: 'tooManyHeats' });
    }
  };

  function take(bytes: Uint8Array, last: boolean): boolean {
    try {
      parser.write(bytes);
      if (last && !parser.isEnded) parser.end();
    } catch {
      faults.push({ cause: 'brokenOff' });
      return false;
    }
    // After a fault, read on only to learn whose file this is. A list at the top is no backup.
    const known = frame.has('format') && frame.has('schemaVersion');
    const hopeless = faults.length > 0 || frame.get('schemaVersion') !== SCHEMA_VERSION;
    return !(known && hopeless) && !frame.has(0);
  }

  await readPieces(file, take, progress);
  return { frame, lists: lists as Collections, fault: faults.at(0) };
}

/** Reads and checks a whole backup. It writes nothing. */
export async function readBackup(
  file: SourceFile,
  progress: Progress,
): Promise<Outcome<Backup, BackupRefusal>> {
  if (file.size > BACKUP_LIMIT_MEGABYTES * MEGABYTE) return refused({ cause: 'tooLarge' });

  const { frame, lists, fault } = await scan(file, progress);
  const version = frame.get('schemaVersion');
  if (frame.get('format') !== BACKUP_FORMAT) return refused({ cause: 'notABackup' });
  if (typeof version === 'number' && version > SCHEMA_VERSION)
    return refused({ cause: 'newerVersion' });
  if (fault) return refused(fault);

  const head = frameSchema.safeParse(Object.fromEntries(frame));
  if (!head.success)
    return refused({ cause: 'damaged', where: head.error.issues[0].path.join('.') });

  const { exportedAt } = head.data;
  const cover = {
    ...coverSchema.parse(head.data),
    lastExportAt: exportedAt,
    unexportedSince: null,
  };
  const joined = await runPaced(joinCollections(cover, lists), () => progress(1));
  if (!joined.ok) return refused({ cause: 'damaged', where: joined.refusal });
  return accepted({ exportedAt, contents: joined.value });
}
