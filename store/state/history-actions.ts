import partition from 'lodash/partition';

import type { Core } from './core';
import { exportFile, openFile } from './files';
import type { SourceFile } from '../formats/file';
import { firstMapping, remembered } from '../formats/log/first-mapping';
import type { Mapping } from '../formats/log/mapping';
import { isGarbled, questionsAbout } from '../formats/log/questions';
import { readHeats, type LeftOut } from '../formats/log/read-heats';
import { readTable, type FileChoices } from '../formats/log/read-table';
import type { Table, TableRefusal } from '../formats/log/table';
import { historyTemplate } from '../formats/log/write-heats';
import { runPaced } from '../learning/steps';
import { withRefitDue } from '../logbook/calibrating';
import { CAPACITY, pastHeatCount, type HistoryImport } from '../logbook/facts';
import { withConverter, withFacts, withSettings } from '../logbook/header';
import { isMeasured, WITH_MEASUREMENT, type Heat } from '../logbook/heat';
import {
  convertersNamed,
  planImport,
  splitAtRestart,
  withImport,
  type HeldHeat,
  type ImportPlan,
  type LogPart,
} from '../logbook/import-plan';
import { accepted, refused, type Outcome, type Progress } from '../logbook/outcome';
import { asLogged, type PastHeat } from '../logbook/past-heat';

/** A plant's log, opened for import. */
export interface OpenLog {
  id: string;
  file: SourceFile;
  choices: FileChoices;
  table: Table;
  /** The first guess. */
  mapping: Mapping;
}

/** All that the user has said about a log. */
export interface ImportAnswers {
  log: OpenLog;
  mapping: Mapping;
  /** By the file's name for a converter: the id of the one that it is, or `NEW_CONVERTER`. */
  converters?: ReadonlyMap<string, string>;
  undatedAreNew?: boolean;
}

export const NEW_CONVERTER = 'new';

export interface ImportPreview extends ImportPlan {
  answers: ImportAnswers;
  inFile: LogPart[];
  leftOut: LeftOut[];
  /** The imports that it was worked out against. */
  imports: HistoryImport[];
}

export function historyActions(core: Core) {
  const { store, device, logbook, change, withProgress } = core;

  async function readHeld(): Promise<HeldHeat[]> {
    const held: HeldHeat[] = [];
    const book = logbook();
    for (const each of book.header().facts.imports) {
      const take = (heats: PastHeat[]) =>
        held.push(
          ...heats.map((heat) => ({
            heat,
            converterId: each.converterId,
            importId: each.id,
            named: Boolean(each.converterName),
          })),
        );
      await book.past().scan([each], take, device.pause);
    }
    const takeOwn = (heats: Heat[]) =>
      held.push(
        ...heats
          .filter(isMeasured)
          .map((heat) => ({ heat: asLogged(heat), converterId: heat.converterId })),
      );
    await book.heats().scan({ statuses: WITH_MEASUREMENT }, takeOwn, device.pause);
    return held;
  }

  /** Read once for each open log, however often its mapping changes. */
  const heldFor = new WeakMap<OpenLog, { imports: HistoryImport[]; held: Promise<HeldHeat[]> }>();

  async function readLog(
    file: SourceFile,
    choices: FileChoices,
    progress: Progress,
  ): Promise<Outcome<OpenLog, TableRefusal>> {
    const table = await readTable(file, choices, progress);
    if (!table.ok) return table;
    const { settings } = logbook().header();
    const mapping = firstMapping(table.value, settings, settings.lastLog);
    const { encoding = 'utf-8' } = settings.lastLog ?? {};
    // The question of the script was answered at the last import.
    if (!choices.encoding && encoding !== 'utf-8' && isGarbled(table.value, mapping))
      return readLog(file, { encoding }, progress);
    return accepted({ id: device.newId(), file, choices, table: table.value, mapping });
  }

  return {
    exportTemplate: () =>
      exportFile(core, 'template', 'csv', () => (write) => {
        write(historyTemplate(store.getState().header.settings));
      }),

    openLog: () => openFile(core, (file, progress) => readLog(file, {}, progress)),

    reopenLog: ({ file }: OpenLog, choices: FileChoices) =>
      openFile(core, (_, progress) => readLog(file, choices, progress), file),

    /** Null while a question is open. */
    async previewImport(
      answers: ImportAnswers,
      superseded?: AbortSignal,
    ): Promise<ImportPreview | null> {
      const { log, mapping, converters, undatedAreNew = false } = answers;
      const header = logbook().header();
      const { imports } = header.facts;
      if (questionsAbout(log.table, log.choices, mapping, header.settings).length > 0) return null;

      const pause = () =>
        superseded?.aborted ? Promise.reject(new Error('Superseded')) : device.pause();
      const { heats, leftOut } = await runPaced(
        readHeats(log.table, mapping, header.settings),
        pause,
      );
      const likely = convertersNamed([...heats.keys()], header);
      const inFile = [...heats].map(([converterName, own], i): LogPart => {
        const id = converters?.get(converterName) ?? likely[i] ?? NEW_CONVERTER;
        return {
          converterName,
          converterId: id === NEW_CONVERTER ? device.newId() : id,
          beforeRestart: false,
          heats: own,
        };
      });

      const known = heldFor.get(log);
      const held = known?.imports === imports ? known.held : readHeld();
      heldFor.set(log, { imports, held });
      const plan = await runPaced(planImport(inFile, await held), pause);
      const parts = plan.parts.flatMap((part) =>
        splitAtRestart(part, header, device.now(), undatedAreNew),
      );
      return { ...plan, parts, answers, inFile, leftOut, imports };
    },

    importHistory: ({ answers: { log, mapping }, imports, ...plan }: ImportPreview) =>
      withProgress('importing', (progress) =>
        change<null, 'historyFull' | 'outdated'>(async ({ writePastHeats, writeHeader, tidy }) => {
          const before = logbook().header();
          if (before.facts.imports !== imports) return refused('outdated');
          const { header, pages } = withImport(
            before,
            plan,
            log.file.name,
            device.now(),
            device.newId,
          );
          if (
            pastHeatCount(header.facts) > CAPACITY.pastHeats ||
            header.facts.imports.length > CAPACITY.imports
          )
            return refused('historyFull');
          try {
            for (const [id, heats] of pages) await writePastHeats(id, heats, progress);
            await writeHeader(
              withSettings(header, {
                lastLog: remembered(log.table, mapping, header.settings, log.choices.encoding),
              }),
            );
          } finally {
            await tidy(() => progress(1));
          }
          return accepted(null);
        }),
      ),

    removeImport: (id: string) =>
      withProgress('deleting', (progress) =>
        change(async ({ writeHeader, tidy }) => {
          const header = logbook().header();
          const [[removed], imports] = partition(header.facts.imports, { id });
          await writeHeader(
            withConverter(withFacts(header, { imports }), withRefitDue, removed?.converterId),
          );
          return accepted(await tidy(progress));
        }),
      ),
  };
}
