/** A file that the user picked. It is read in pieces, since it may be far larger than memory. */
export interface SourceFile {
  name: string;
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Produces a file's text, piece by piece. */
export type FileContent = (write: (text: string) => void) => Promise<void> | void;

export const MEGABYTE = 2 ** 20;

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
