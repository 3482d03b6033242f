import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES } from './file-types';
import { inLargePieces, type FileContent } from '../formats/file';
import type { Device, FileKind } from '../state/device';

/** Long enough for the browser to have started the download. */
const KEEP_DOWNLOAD_MS = 60_000;

const PRINT_FRAME = 'print-frame';

/** A browser keeps no copy of what it downloads or uploads. */
export const forgetFiles: Device['forgetFiles'] = () => {};

export const pickFile: Device['pickFile'] = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.at(0)?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
};

/** Each piece becomes a blob at once, which moves it out of the page's memory. */
async function blobOf(content: FileContent, kind: FileKind): Promise<Blob> {
  const pieces: Blob[] = [];
  await inLargePieces(content)((text) => pieces.push(new Blob([text])));
  return new Blob(pieces, { type: FILE_TYPES[kind].mimeType });
}

export const shareFile: Device['shareFile'] = async (name, kind, content) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await blobOf(content, kind));
  link.download = `${name}.${kind}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_DOWNLOAD_MS);
};

/** Prints the page from a hidden frame, in which no script can run. */
export const sharePdf: Device['sharePdf'] = async (name, html) => {
  document.getElementById(PRINT_FRAME)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME;
  frame.title = name;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
