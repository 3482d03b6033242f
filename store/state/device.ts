import type { FileContent, SourceFile } from '../formats/file';
import type { Language } from '../logbook/settings';
import type { KeyValueStore } from '../storage/key-value-store';

export type FileKind = 'json' | 'csv';

/** All that the app asks of the machine that it runs on. */
export interface Device {
  storage: KeyValueStore;
  /** Resolves once this app alone may write. Calls `onWait` if another holds the storage. */
  claimStorage: (onWait: () => void) => Promise<void>;
  now: () => Date;
  newId: () => string;
  language: () => Language;
  /** Lets the screen draw if it is due to. Long work awaits this often. */
  pause: () => Promise<void>;
  /** Likewise for work that nobody waits for, which goes on only when the screen has nothing to do. */
  giveWay: () => Promise<void>;
  /** Resolves once the screen has drawn what the last action changed. */
  idle: () => Promise<void>;
  /** Null if the user picks none. */
  pickFile: () => Promise<SourceFile | null>;
  shareFile: (name: string, kind: FileKind, content: FileContent) => Promise<void>;
  sharePdf: (name: string, html: string) => Promise<void>;
  /** Removes the copies that picking and sharing leave behind. */
  forgetFiles: () => void;
}
