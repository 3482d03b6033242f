import { parseChunked } from '@discoveryjs/json-ext';
import isPlainObject from 'lodash/isPlainObject';

import type { BackupJson } from './check';
import { BACKUP_FORMAT } from './schema';
import type { Progress } from '../../logbook/outcome';
import { MEGABYTE, type SourceFile } from '../file';

/** Small enough for a slow tablet to work through between two frames. */
const PIECE_BYTES = 2 ** 17;

/** Four times as deep as a backup goes. Far deeper, and a parser runs out of memory. */
const MOST_NESTING = 32;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\[]{}'].map(
  (mark) => mark.charCodeAt(0),
);

/** Follows JSON from piece to piece, and gives its depth. It stops counting past the limit. */
function depthCounter(): (bytes: Uint8Array) => number {
  let carried = { depth: 0, quoted: false, skip: 0 };
  return (bytes) => {
    let { depth, quoted, skip: i } = carried;
    for (; i < bytes.length && depth <= MOST_NESTING; i++) {
      const byte = bytes[i];
      if (byte === QUOTE) quoted = !quoted;
      else if (quoted) i += Number(byte === BACKSLASH);
      else if (byte === OPEN_LIST || byte === OPEN_OBJECT) depth += 1;
      else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    }
    carried = { depth, quoted, skip: i - bytes.length };
    return depth;
  };
}

/** Streams through a file, whose keys may come in any order. If it is not `whole`, `json` is what came before the fault. */
export async function parseBackup(file: SourceFile, progress: Progress) {
  const depthAfter = depthCounter();
  const decoder = new TextDecoder();
  let root: unknown;
  let namesFormat = false;

  async function* pieces() {
    let depth = 0;
    for (let offset = 0; offset < file.size; offset += 4 * MEGABYTE) {
      const bytes = await file.read(offset, Math.min(4 * MEGABYTE, file.size - offset));
      for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        const piece = bytes.subarray(start, start + PIECE_BYTES);
        const text = decoder.decode(piece, { stream: true });
        namesFormat ||= text.includes(`"${BACKUP_FORMAT}"`);
        depth = depthAfter(piece);
        if (Array.isArray(root) || depth > MOST_NESTING)
          throw new SyntaxError('Not the shape of a backup');
        yield text;
        await progress((offset + start) / file.size);
      }
    }
    // The parser would close what is open, and take a file that was cut between two records for whole.
    if (depth !== 0) throw new SyntaxError('It breaks off');
  }

  const whole = await parseChunked(pieces, {
    onChunk: (...[, , , state]) => void (root = state.currentRootValue),
  }).then(
    () => true,
    (error: Error) => (error.name === 'SyntaxError' ? false : Promise.reject(error)),
  );
  const json: BackupJson = new Map(isPlainObject(root) ? Object.entries(root as object) : []);
  return { json, whole, isBackup: whole ? json.get('format') === BACKUP_FORMAT : namesFormat };
}
