import { openDB } from 'idb';

export const DATABASE_NAME = 'turndown';

interface Schema {
  values: { key: string; value: string };
  /** Where the browser has no locks, the tab that opened last and alone may write; and the folder for backups. */
  writer: { key: 'tab' | 'folder'; value: unknown };
}

let connection: ReturnType<typeof connect> | undefined;

const connect = () =>
  openDB<Schema>(DATABASE_NAME, 1, {
    upgrade(db) {
      db.createObjectStore('values');
      db.createObjectStore('writer');
    },
    terminated: () => (connection = undefined),
  });

/** A browser may close the connection, or fail to make one; the next call then tries afresh. */
export function database() {
  connection ??= connect();
  connection.catch(() => (connection = undefined));
  return connection;
}
