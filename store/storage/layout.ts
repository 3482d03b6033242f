// Where things are kept. A restore fills a new generation beside the live one, then switches.

export const PAGE_HEATS = 50;
export const BLOCK_PAGES = 20;
export const PAST_PAGE_HEATS = 500;

export const pageOf = (heatNumber: number): number => Math.floor((heatNumber - 1) / PAGE_HEATS);
export const firstNumberOn = (page: number): number => page * PAGE_HEATS + 1;
export const blockOf = (page: number): number => Math.floor(page / BLOCK_PAGES);

export const rootKey = (slot: number): string => `root/${slot}`;

export const isRootKey = (key: string): boolean => key.startsWith('root/');

type Section = 'heats' | 'index' | 'past' | 'notes' | 'draft';

export const sectionKey = (generation: number, section: Section): string =>
  `${generation}/${section}`;

/** The parts of a key. `generation` is NaN for a root. */
export function parseKey(key: string) {
  const [generation, section, name] = key.split('/');
  return { generation: Number(generation), section, name };
}

/** What a key holds, in terms that a user can be told. */
export function describeKey(key: string) {
  const { section, name } = parseKey(key);
  if (section !== 'heats') {
    const parts = ['index', 'past', 'notes', 'draft'] as const;
    return { part: parts.find((part) => part === section) ?? ('root' as const) };
  }
  const from = firstNumberOn(Number(name));
  return { part: 'heats', from, to: from + PAGE_HEATS - 1 } as const;
}

/** Whether an export is the poorer for lacking this key. */
export const holdsRecords = (key: string): boolean =>
  ['heats', 'past', 'notes'].includes(parseKey(key).section);
