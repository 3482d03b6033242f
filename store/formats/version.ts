/** Of backups and of storage alike. */
export const SCHEMA_VERSION = 2;
