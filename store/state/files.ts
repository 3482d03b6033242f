import dayjs from 'dayjs';

import type { Core } from './core';
import type { FileKind } from './device';
import type { FileContent, SourceFile } from '../formats/file';
import { accepted, refused, type Outcome, type Progress } from '../logbook/outcome';

export const datedName = (subject: string, time: dayjs.ConfigType): string =>
  `turndown-${subject}-${dayjs(time).format('YYYY-MM-DD-HHmm')}`;

/** Writes a dated file and hands it to the user. */
export function exportFile(
  { device, withProgress }: Core,
  subject: string,
  kind: FileKind,
  content: (progress: Progress) => FileContent | Promise<FileContent>,
): Promise<Outcome<void, 'notExported'>> {
  const name = datedName(subject, device.now());
  return withProgress('exporting', async (progress) =>
    device.shareFile(name, kind, await content(progress)),
  ).then(accepted, () => refused('notExported'));
}

/** Lets the user pick a file, unless it is given, and reads it. Null if they pick none. */
export async function openFile<Value, Refusal>(
  { device, withProgress }: Core,
  read: (file: SourceFile, progress: Progress) => Promise<Outcome<Value, Refusal>>,
  picked?: SourceFile,
): Promise<Outcome<Value, Refusal | { cause: 'notOpened' }> | null> {
  try {
    const file = picked ?? (await device.pickFile());
    return file && (await withProgress('reading', (progress) => read(file, progress)));
  } catch {
    return refused({ cause: 'notOpened' });
  }
}
