import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES } from './file-types';
import type { Device } from '../state/device';

/** [pt] */
const A4 = { width: 595, height: 842 };

/** Where exports wait for the share sheet, and where the picker puts its copies. */
const folders = () => ['outbox', 'DocumentPicker'].map((name) => new Directory(Paths.cache, name));

/** Long enough for another app to have taken what was shared with it. */
const KEEP_MS = 3_600_000;

/** Each copy may hold the whole logbook. What cannot be removed now, the system clears in time. */
function removeCopies(olderThanMs: number) {
  try {
    for (const file of folders().flatMap((folder) => (folder.exists ? folder.list() : []))) {
      if (Date.now() - (file.info().modificationTime ?? 0) >= olderThanMs) file.delete();
    }
  } catch {
    return;
  }
}

export const forgetFiles: Device['forgetFiles'] = () => removeCopies(-Infinity);

function outgoing(name: string): File {
  removeCopies(KEEP_MS);
  const [outbox] = folders();
  outbox.create({ idempotent: true });
  return new File(outbox, name);
}

export const pickFile: Device['pickFile'] = async () => {
  removeCopies(KEEP_MS);
  // Any type: file managers disagree on what a CSV or JSON file is, and would grey it out.
  const picked = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (picked.canceled) return null;
  const [{ uri, name }] = picked.assets;
  const file = new File(uri);
  return {
    name,
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
};

export const shareFile: Device['shareFile'] = async (name, kind, content) => {
  const file = outgoing(`${name}.${kind}`);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    await content((text) => handle.writeBytes(encoder.encode(text)));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, FILE_TYPES[kind]);
};

export const sharePdf: Device['sharePdf'] = async (name, html) => {
  const { uri } = await printToFileAsync({ html, ...A4 });
  const file = outgoing(`${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, FILE_TYPES.pdf);
};
