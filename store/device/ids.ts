import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is not used, since a browser has it only on https. */
export function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place, i: number) =>
    (place === 'x' ? random[i] % 16 : 8 + (random[i] % 4)).toString(16),
  );
}
