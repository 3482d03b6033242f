import pickBy from 'lodash/pickBy';
import { createStore } from 'zustand/vanilla';

import { NO_FILTER, type AppState, type LongTask } from './app-state';
import { withResults } from './assess';
import { createCoalescingWriter } from './coalescing-writer';
import type { Device } from './device';
import { EMPTY_OVERVIEW, readOverview, type ConverterRecord } from './overview';
import { newDraft } from '../formats/draft';
import { lastsBeyondScreen } from '../formats/typed-forms';
import { blankHeader, conditionsOf, converterOf, type Header } from '../logbook/header';
import { accepted, type Progress } from '../logbook/outcome';
import { shiftAt } from '../logbook/shift';
import { createCheckedStore } from '../storage/checked-store';
import { describeCopy } from '../storage/from-copy';
import type { Logbook } from '../storage/logbook';
import { openLogbook } from '../storage/open';
import { createQueue } from '../storage/queue';
import { createSpareCopy } from '../storage/spare-copy';

/** Drawing progress more often would take time from the work. */
const PROGRESS_EVERY_MS = 200;

/** The state, the open logbook, and the one way in which actions change both. */
export function createCore(device: Device) {
  const blank = blankHeader(device.language());
  const store = createStore<AppState>(() => ({
    phase: 'opening',
    unreadableKeys: [],
    heatsInCopy: 0,
    troubles: {},
    updateWaiting: false,
    header: blank,
    overview: EMPTY_OVERVIEW,
    learned: {},
    learning: null,
    drafts: {},
    results: null,
    undo: null,
    forms: {},
    typedNotes: {},
    listFilter: NO_FILTER,
    progress: null,
    replacing: false,
    replacements: 0,
    measurementChanges: 0,
  }));
  const copy = createSpareCopy(device.storage, device.spare, (watched) =>
    createCheckedStore(watched, (unreadableKeys) => store.setState({ unreadableKeys })),
  );
  /** Long tasks take turns among themselves, so that none clears away what another is reading. */
  const inLongTurn = createQueue();
  let opened: Logbook | undefined;
  let shownAt = 0;

  function logbook(): Logbook {
    if (!opened) throw new Error('The logbook is not open');
    return opened;
  }

  const freshDraft = (header: Header, { last, memory }: ConverterRecord) =>
    newDraft(
      device.newId(),
      last,
      header.settings,
      conditionsOf(header, memory.bias),
      converterOf(header).calibrations[header.settings.model]?.typical,
    );

  /** Shows what is stored. */
  async function refresh() {
    const overview = await readOverview(logbook());
    const header = logbook().header();
    store.setState((state) => {
      const { id } = converterOf(header);
      const typed = state.drafts[id];
      const draft =
        typed?.edited && typed.id !== overview.converters[id].last?.id
          ? typed
          : freshDraft(header, overview.converters[id]);
      const undo = state.undo?.id === draft.id ? state.undo : null;
      return withResults({
        ...state,
        phase: 'ready',
        header,
        overview,
        drafts: { ...state.drafts, [id]: draft },
        undo,
      });
    });
  }

  /** The first write after a shift has ended puts that shift's closing bias on record, before it can move. */
  function closeShifts() {
    const { overview, header } = store.getState();
    for (const [id, { last }] of Object.entries(overview.converters)) {
      if (
        !last ||
        last.closingBias ||
        shiftAt(Date.parse(last.createdAt), header.settings.shiftStarts).end >
          device.now().getTime()
      )
        continue;
      void logbook().transact(async ({ writeHeat }) => {
        const record = store.getState().overview.converters[id];
        if (record?.last?.id !== last.id || record.last.closingBias) return accepted(null);
        await writeHeat(
          last.number,
          { ...record.last, closingBias: record.memory.bias },
          logbook().header(),
        );
        await refresh();
        return accepted(null);
      });
    }
  }

  function note(trouble: keyof AppState['troubles'], stands: boolean) {
    const { troubles } = store.getState();
    if (stands !== (troubles[trouble] ?? false))
      store.setState({ troubles: { ...troubles, [trouble]: stands } });
  }

  const transact: Logbook['transact'] = async (work) => {
    closeShifts();
    const outcome = await logbook().transact(work);
    if (!outcome.ok && outcome.refusal === 'storageFull') note('storageFull', true);
    return outcome;
  };

  const writeLatest = createCoalescingWriter(transact);

  /** A transaction that the screens depend on. Its change shows only once it is stored. */
  const change: Logbook['transact'] = (work) =>
    transact(async (transaction) => {
      const outcome = await work(transaction);
      if (!outcome.ok) return outcome;
      note('storageFull', false);
      await refresh();
      return outcome;
    });

  function show(task: LongTask, share: number) {
    if (
      store.getState().progress?.task !== task ||
      performance.now() - shownAt > PROGRESS_EVERY_MS
    ) {
      shownAt = performance.now();
      store.setState({ progress: { task, share } });
    }
    return device.pause();
  }

  async function hasCopy() {
    const found = await describeCopy(device.spare).catch(() => null);
    if (found) store.setState({ heatsInCopy: found.heats, header: blankHeader(found.language) });
    return found !== null;
  }

  async function open(insist: boolean) {
    await device.claimStorage(() => store.setState({ phase: 'otherTab' }));
    function progress(done: number) {
      if (store.getState().phase !== 'upgrading') store.setState({ phase: 'upgrading' });
      return show('upgrading', done);
    }
    const outcome = await openLogbook(copy.main, {
      blank,
      now: device.now(),
      insist,
      hasCopy,
      progress,
    });
    if (!outcome.ok) return store.setState({ phase: outcome.refusal });
    opened = outcome.value;
    store.setState(await opened.readTyped());
    await refresh();
  }

  return {
    device,
    store,
    copy,
    note,
    inLongTurn,
    reopen: () => open(false),
    logbook,
    freshDraft,
    refresh,
    transact,
    change,
    writeLatest,

    amendHeader: (make: (header: Header) => Header | Promise<Header>) =>
      change(async ({ writeHeader }) =>
        accepted(await writeHeader(await make(logbook().header()))),
      ),

    /** A failure shows when the form is saved. */
    keepTyped: () =>
      void writeLatest('typed', ({ writeTyped }) => {
        const { drafts, forms } = store.getState();
        return writeTyped({
          drafts: pickBy(drafts, 'edited'),
          forms: pickBy(forms, (_, key) => lastsBeyondScreen(key)),
        });
      }),

    open: (insist: boolean) =>
      inLongTurn(async () => opened ?? open(insist))
        .catch(() => {
          opened = undefined;
          store.setState({ phase: 'storageFailed' });
        })
        .finally(() => store.setState({ progress: null })),

    /** Shows long work as it goes, and keeps the screen alive meanwhile. */
    withProgress: <Result>(task: LongTask, work: (progress: Progress) => Promise<Result>) =>
      inLongTurn(async () => {
        store.setState({ progress: { task, share: 0 } });
        try {
          return await work((done) => show(task, done));
        } finally {
          store.setState({ progress: null });
        }
      }),
  };
}

export type Core = ReturnType<typeof createCore>;
