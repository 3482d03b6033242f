import uniq from 'lodash/uniq';

import type { Core } from './core';
import { refitted } from './refit';
import { runPaced } from '../learning/steps';
import { teachingImports, withUnexported } from '../logbook/facts';
import { withFacts, type Header } from '../logbook/header';
import { accepted, refused } from '../logbook/outcome';
import { observePast, type PastHeat } from '../logbook/past-heat';
import {
  withAims,
  withAlloy,
  withAlloyInStock,
  withAlloyInUse,
  withConverterSaved,
  withGrade,
  withGradeShown,
  withMaterial,
  withMaterialInUse,
  withNewLining,
  withoutAlloy,
  withoutConverter,
  withoutGrade,
  withoutMaterial,
  withPractice,
} from '../logbook/plant-edits';
import {
  PROPOSAL_HEATS,
  proposePlant,
  withProposed,
  type LoggedConverter,
  type Proposed,
} from '../logbook/proposal';
import type { Grade } from '../model/grades';
import type { HeatFilter } from '../storage/page-index';

export function plantActions(core: Core) {
  const { device, logbook, change } = core;

  /** A plant's set-up is worth a backup as much as its heats are. */
  const unexported = (header: Header) =>
    withFacts(header, withUnexported(header.facts, device.now()));
  const amendHeader: Core['amendHeader'] = (make) =>
    core.amendHeader((header) => make(unexported(header)));

  /** An edit of the header, as an action. */
  const amending =
    <Arguments extends unknown[]>(edit: (header: Header, ...given: Arguments) => Header) =>
    (...given: Arguments) =>
      amendHeader((header) => edit(header, ...given));

  const unlessUsed =
    (edit: (header: Header, id: string) => Header, isUsed: (id: string) => Promise<boolean>) =>
    (id: string) =>
      change<void, 'inUse'>(async ({ writeHeader }) =>
        (await isUsed(id))
          ? refused('inUse')
          : accepted(await writeHeader(edit(unexported(logbook().header()), id))),
      );

  const anyHeat = async (filter: HeatFilter) =>
    (await logbook().heats().find(filter, 1)).length > 0;

  async function isCharged(id: string) {
    let inPast = false;
    const look = (heats: PastHeat[]) =>
      (inPast ||= heats.some(({ additions, tap }) => additions[id] || tap?.weights[id]));
    await logbook().past().scan(logbook().header().facts.imports, look, device.pause);
    return inPast || anyHeat({ uses: id });
  }

  async function hasHeats(converterId: string) {
    const { converters, facts } = logbook().header();
    return (
      converters.length === 1 ||
      facts.imports.some((each) => each.converterId === converterId) ||
      anyHeat({ converterId })
    );
  }

  return {
    newId: device.newId,

    saveConverter: amending(withConverterSaved),
    deleteConverter: unlessUsed(withoutConverter, hasHeats),
    newLining: (id: string) => amendHeader((header) => withNewLining(header, id, device.now())),

    /** Heats know their grade by its code, so that stays once one has it. */
    saveGrade: (grade: Grade, { from = grade.code, copy = false } = {}) =>
      unlessUsed(
        (header) => withGrade(header, grade, { from, copy }),
        async () => !copy && from !== grade.code && anyHeat({ grade: from }),
      )(from),
    showGrade: amending(withGradeShown),
    deleteGrade: unlessUsed(withoutGrade, (grade) => anyHeat({ grade })),

    saveMaterial: amending(withMaterial),
    switchMaterial: amending(withMaterialInUse),
    deleteMaterial: unlessUsed(withoutMaterial, isCharged),

    savePractice: amending(withPractice),

    saveAims: amending(withAims),
    saveAlloy: amending(withAlloy),
    stockAlloy: amending(withAlloyInStock),
    switchAlloy: amending(withAlloyInUse),
    deleteAlloy: unlessUsed(withoutAlloy, isCharged),

    async readProposal(): Promise<Proposed[]> {
      const header = logbook().header();
      const logged: LoggedConverter[] = [];
      for (const id of uniq(header.facts.imports.map(({ converterId }) => converterId))) {
        const imports = teachingImports(header.facts, id);
        const heats = (await logbook().past().latest(imports, PROPOSAL_HEATS)).map((heat) =>
          observePast(heat, header.settings),
        );
        if (heats.length > 0) logged.push({ id, name: imports.at(-1)?.converterName, heats });
      }
      return runPaced(proposePlant(header, logged), device.pause);
    },

    acceptProposal: (items: Proposed[]) =>
      amendHeader((header) =>
        refitted(core, items.reduce(withProposed, header), ({ id }) =>
          items.some((item) => item.kind === 'calibration' && item.converterId === id),
        ),
      ),
  };
}
