import compact from 'lodash/compact';

import { gradeWindow, type Grade } from '@/store/model/grades';
import type { Material } from '@/store/model/materials';
import type { Practice } from '@/store/model/plant';
import { BATH } from '@/store/model/quantities';

import { materialName } from '../i18n/names';
import type { Words } from '../i18n/words';

export function windowText({ f }: Words, grade: Grade): string {
  const window = gradeWindow(grade);
  return BATH.map((quantity) => f.range(quantity, window[quantity])).join(' · ');
}

export function limitsText(
  { f, t }: Words,
  { pMax, sMax, basicityTarget, ladleDesulphurised }: Grade,
): string {
  const sulphur = ladleDesulphurised
    ? t('plant.grades.inLadleShort')
    : `S\u00A0≤\u00A0${f.figure('s', sMax)}`;
  return `P\u00A0≤\u00A0${f.figure('p', pMax)} · ${sulphur} · B\u00A0${f.number(basicityTarget)}`;
}

export function practiceText(words: Words, practice: Practice, materials: Material[]): string {
  const { t, f } = words;
  const named = (role: 'coolant' | 'fuel', id: string | null) =>
    id && `${t(`plant.role.${role}`)}: ${materialName(words, materials, id)}`;
  return compact([
    `B\u00A0${f.number(practice.basicityMin)}–${f.number(practice.basicityMax)}`,
    practice.extraSilica > 0 &&
      `${t('quantity.extraSilica')} ${f.amount('extraSilica', practice.extraSilica)}`,
    practice.mgOAim !== null && `MgO\u00A0${f.amount('mgOAim', practice.mgOAim)}`,
    named('coolant', practice.coolant),
    named('fuel', practice.fuel),
  ]).join(' · ');
}
