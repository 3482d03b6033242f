import { createStore } from 'zustand/vanilla';

import { NO_FILTER, type AppState, type LongTask } from './app-state';
import { withResults } from './assess';
import type { Device } from './device';
import { EMPTY_OVERVIEW, readOverview } from './overview';
import { newDraft } from '../formats/draft';
import { blankCover } from '../logbook/cover';
import { refused, type Outcome, type Progress } from '../logbook/outcome';
import { openLogbook, type Logbook } from '../storage/logbook';
import { createQueue } from '../storage/queue';
import { createVault, NotStored } from '../storage/vault';

type Write<Value, Refusal> = (logbook: Logbook) => Promise<Outcome<Value, Refusal>>;

/** The state, the open logbook, and the one way in which actions change both. */
export function createCore(device: Device) {
  const blank = blankCover(device.language());
  const store = createStore<AppState>(() => ({
    phase: 'opening',
    unreadableKeys: [],
    cover: blank,
    overview: EMPTY_OVERVIEW,
    learned: null,
    learning: null,
    draft: newDraft(device.newId(), undefined, blank.settings),
    draftEdited: false,
    results: null,
    undo: null,
    measurementForms: {},
    typedNotes: {},
    listFilter: NO_FILTER,
    progress: null,
    replacing: false,
    replacements: 0,
    lessons: 0,
  }));
  const vault = createVault(device.storage, (unreadableKeys) => store.setState({ unreadableKeys }));
  const inTurn = createQueue();
  /** Long tasks take turns among themselves, so that none clears away what another is reading. */
  const inLongTurn = createQueue();
  let opened: Logbook | undefined;

  function logbook(): Logbook {
    if (!opened) throw new Error('The logbook is not open');
    return opened;
  }

  /** Shows what is stored. */
  async function refresh() {
    const overview = await readOverview(logbook());
    const cover = logbook().cover();
    store.setState((state) => {
      const draftEdited =
        state.draftEdited && overview.latest.every(({ id }) => id !== state.draft.id);
      const draft = draftEdited
        ? state.draft
        : newDraft(device.newId(), overview.latest.at(0), cover.settings);
      const undo = draftEdited ? state.undo : null;
      return withResults({ ...state, phase: 'ready', cover, overview, draft, draftEdited, undo });
    });
  }

  /** Writes take turns, and one that storage turns down is refused as not saved. */
  function write<Value, Refusal = never>(
    make: Write<Value, Refusal>,
  ): Promise<Outcome<Value, Refusal | 'notSaved'>> {
    const written = inTurn(async () => {
      await logbook().takeBack();
      return make(logbook());
    });
    void inTurn(async () => opened?.settle());
    return written.catch((error: unknown) => {
      if (error instanceof NotStored) return refused('notSaved');
      throw error;
    });
  }

  async function open(insist: boolean) {
    await device.claimStorage(() => store.setState({ phase: 'otherTab' }));
    const outcome = await openLogbook(vault, blank, device.now(), insist);
    if (!outcome.ok) return store.setState({ phase: outcome.refusal });
    opened = outcome.value;
    const draft = await opened.draft().read();
    if (draft) store.setState({ draft, draftEdited: true });
    await refresh();
  }

  return {
    device,
    store,
    logbook,
    inTurn,

    open: (insist: boolean) =>
      inTurn(() => open(insist)).catch(() => store.setState({ phase: 'storageFailed' })),

    write,

    /** A write that the overview may depend on. It shows only once it is stored. */
    change: <Value, Refusal = never>(make: Write<Value, Refusal>) =>
      write(async (book) => {
        const outcome = await make(book);
        if (outcome.ok) await refresh();
        return outcome;
      }),

    /** Shows long work as it goes, and keeps the screen alive meanwhile. */
    withProgress: <Result>(task: LongTask, work: (progress: Progress) => Promise<Result>) =>
      inLongTurn(async () => {
        store.setState({ progress: { task, share: 0 } });
        try {
          return await work((done) => {
            const share = Math.floor(done * 100) / 100;
            if (share !== store.getState().progress?.share)
              store.setState({ progress: { task, share } });
            return device.pause();
          });
        } finally {
          store.setState({ progress: null });
        }
      }),
  };
}

export type Core = ReturnType<typeof createCore>;
