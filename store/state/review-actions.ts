import dayjs from 'dayjs';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';

import { LIST_STATUSES, NO_FILTER, recordOf, type ListFilter, type TypedNote } from './app-state';
import type { Core } from './core';
import { datedName, exportFile } from './files';
import type { Overview } from './overview';
import { heatsCsv } from '../formats/log/write-heats';
import { biasOf, type Heat } from '../logbook/heat';
import { accepted, refused } from '../logbook/outcome';
import type { Note, Shift } from '../logbook/shift';
import { shiftReport } from '../logbook/shift-report';
import type { Bath } from '../model/quantities';
import type { HeatFilter } from '../storage/page-index';

const heatFilterOf = ({ grade, converter, status, search }: ListFilter): HeatFilter => ({
  grade: grade === 'all' ? undefined : grade,
  converterId: converter === 'all' ? undefined : converter,
  statuses: status === 'all' ? undefined : LIST_STATUSES[status],
  search,
});

/** Long enough for a crew that starts up after a stop. */
const NOTE_SHOWN_DAYS = 7;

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

    countList: (filter: ListFilter) => logbook().heats().count(heatFilterOf(filter), device.pause),

    exportList: (filter: ListFilter) =>
      exportFile(core, 'heats', 'csv', (progress) => (write) => {
        const csv = heatsCsv(logbook().header());
        write(csv.headings);
        const take = (heats: Heat[]) => write(csv.lines(heats));
        return logbook().heats().scan(heatFilterOf(filter), take, progress);
      }),

    async readReport({ converterId, ...shift }: Shift & { converterId?: string }) {
      const { find, firstSince } = logbook().heats();
      const heats = (await find({ during: shift, converterId }, Infinity)).reverse();
      const closingBiases: Record<string, Bath> = {};
      // A shift that is not yet closed ends with the bias of the next heat, or else with today's.
      for (const [id, last] of Object.entries(keyBy(heats, 'converterId'))) {
        const next = last.closingBias ? undefined : await firstSince(shift.end, id);
        closingBiases[id] =
          last.closingBias ?? (next ? biasOf(next) : recordOf(store.getState(), id).memory.bias);
      }
      return heats.length > 0 ? shiftReport(heats, closingBiases) : null;
    },

    async readLastNote() {
      const now = dayjs(device.now());
      const notes = await logbook()
        .notes()
        .during({
          start: now.subtract(NOTE_SHOWN_DAYS, 'day').valueOf(),
          end: now.add(1, 'day').valueOf(),
        });
      return maxBy(notes, ({ at }) => Date.parse(at));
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
        .sharePdf(datedName('shift', shift.start), html)
        .then(accepted, () => refused('notExported')),
  };
}
