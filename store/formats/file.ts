import type { Progress } from '../logbook/outcome';

/** A file that the user picked. It is read in pieces, since it may be far larger than memory. */
export interface SourceFile {
  name: string;
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Produces a file's text, piece by piece. */
export type FileContent = (write: (text: string) => void) => Promise<void> | void;

export const MEGABYTE = 2 ** 20;

/** Small enough for a slow tablet to work through between two frames. */
const PIECE_BYTES = 2 ** 15;

/** Hands the file's bytes to `take` in order, for as long as that returns true. */
export async function readPieces(
  file: SourceFile,
  take: (bytes: Uint8Array, last: boolean) => boolean,
  progress: Progress,
): Promise<'whole' | 'stopped'> {
  for (let offset = 0; offset < file.size; offset += MEGABYTE) {
    const bytes = await file.read(offset, Math.min(MEGABYTE, file.size - offset));
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
      const done = Math.min(1, (offset + start + PIECE_BYTES) / file.size);
      if (!take(bytes.subarray(start, start + PIECE_BYTES), done === 1)) return 'stopped';
      await progress(done);
    }
  }
  return 'whole';
}

/** The same content in pieces of about a megabyte, for a writer that is costly to call. */
export const inLargePieces =
  (content: FileContent): FileContent =>
  async (write) => {
    let pending = '';
    await content((text) => {
      pending += text;
      if (pending.length < MEGABYTE) return;
      write(pending);
      pending = '';
    });
    write(pending);
  };
