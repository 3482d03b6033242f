import type { FileContent, SourceFile } from '../formats/file';
import type { Language } from '../logbook/settings';
import type { KeyValueStore } from '../storage/key-value-store';

export type FileKind = 'json' | 'csv';

/** A folder of the user's choice, such as on a USB stick. */
export interface Folder {
  /** Resolves only once the whole file is written. It replaces one of the same name. */
  write: (name: string, content: FileContent) => Promise<void>;
}

export interface Folders {
  /** Null if the user picks none. */
  pick: () => Promise<Folder | null>;
  /** The one picked last, while it may be written to without asking. */
  remembered: () => Promise<Folder | null>;
  forget: () => Promise<void>;
}

export type UpdateState = 'waiting' | 'current' | 'unreachable';

/** What only the web app has to look after. */
export interface Hosting {
  onUpdateWaiting: (listener: () => void) => void;
  /** Asks the app's own host. */
  checkForUpdate: () => Promise<UpdateState>;
  restart: () => Promise<void>;
  /** Whether the browser has promised never to evict the data; with `ask`, after asking it to. */
  keepsData: (ask: boolean) => Promise<boolean>;
}

/** All that the app asks of the machine that it runs on. */
export interface Device {
  storage: KeyValueStore;
  /** For the automatic copy. */
  spare: KeyValueStore;
  freeBytes: () => Promise<number>;
  folders: Folders | null;
  hosting: Hosting | null;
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
