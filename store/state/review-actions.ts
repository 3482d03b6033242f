import dayjs from 'dayjs';

import { LIST_STATUSES, NO_FILTER, type ListFilter, type TypedNote } from './app-state';
import type { Core } from './core';
import { exportFile } from './files';
import type { Overview } from './overview';
import { heatsCsv } from '../formats/csv/write-heats';
import type { Heat } from '../logbook/heat';
import { accepted, refused } from '../logbook/outcome';
import type { Note, Shift } from '../logbook/shift';
import { shiftReport } from '../logbook/shift-report';
import type { HeatFilter } from '../storage/page-index';

const heatFilterOf = ({ grade, status, search }: ListFilter): HeatFilter => ({
  grade: grade === 'all' ? undefined : grade,
  statuses: status === 'all' ? undefined : LIST_STATUSES[status],
  search,
});

export function reviewActions(core: Core) {
  const { store, device, logbook } = core;

  /** The last rows read, so that scrolling on reads only those that follow. */
  let listed: { overview: Overview; filter: ListFilter; heats: Heat[] } | undefined;

  return {
    readHeat: (number: number) => logbook().heats().numbered(number),

    filterList: (changes: Partial<ListFilter>) =>
      store.setState(({ listFilter }) => ({ listFilter: { ...listFilter, ...changes } })),

    clearFilter: () => store.setState({ listFilter: NO_FILTER }),

    /** Newest first, but a heat searched by number on top. */
    async readList({ filter, rows }: { filter: ListFilter; rows: number }) {
      const { overview } = store.getState();
      const shown = listed?.overview === overview && listed.filter === filter ? listed.heats : [];
      const { find } = logbook().heats();
      const wanted = heatFilterOf(filter);
      const sought = Number(/^\s*#?(\d+)\s*$/.exec(filter.search)?.[1] ?? 0);
      const older = shown.filter(({ number }) => number !== sought).at(-1)?.number;
      const exact =
        shown.length > 0 ? [] : await find({ ...wanted, above: sought - 1, below: sought + 1 }, 1);
      const rest = await find({ ...wanted, below: older }, rows - shown.length + 1);
      const heats = [...shown, ...exact, ...rest.filter(({ number }) => number !== sought)].slice(
        0,
        rows,
      );
      return (listed = { overview, filter, heats });
    },

    exportList: (filter: ListFilter) =>
      exportFile(core, 'heats', 'csv', (progress) => (write) => {
        const { language, materials } = logbook().header().settings;
        const csv = heatsCsv(materials, language);
        write(csv.headings);
        const take = (heats: Heat[]) => write(csv.lines(heats));
        return logbook().heats().scan(heatFilterOf(filter), take, progress);
      }),

    /** A shift ends with the bias that the next heat was given, or else with today's. */
    async readReport(shift: Shift) {
      const book = logbook();
      const heats = (await book.heats().find({ during: shift }, Infinity)).reverse();
      const next = await book.heats().firstSince(shift.end);
      const bias = next ? { c: next.biasC, t: next.biasT } : store.getState().overview.memory.bias;
      return heats.length > 0 ? shiftReport(heats, bias) : null;
    },

    readNotes: (shift: Shift) => logbook().notes().during(shift),

    async writeNote({ at, text }: Note) {
      const show = (typed: TypedNote) =>
        store.setState(({ typedNotes }) => ({ typedNotes: { ...typedNotes, [at]: typed } }));
      const writing: TypedNote = { text, fate: 'writing' };
      const isLast = () => store.getState().typedNotes[at] === writing;
      show(writing);
      const outcome = await core.writeLatest(`note ${at}`, ({ writeNote }) =>
        writeNote({ at, text }),
      );
      if (isLast()) show({ text, fate: outcome.ok ? 'stored' : 'failed' });
      return outcome;
    },

    shareReport: (shift: Shift, html: string) =>
      device
        .sharePdf(`turndown-shift-${dayjs(shift.start).format('YYYY-MM-DD-HHmm')}`, html)
        .then(accepted, () => refused('notExported')),
  };
}
