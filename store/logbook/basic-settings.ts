// The four figures on the Settings screen, each of which lives in another part of the header.

import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sum from 'lodash/sum';

import { VESSEL_LIMITS } from './converter';
import { converterOf, withConverter, withSettings, type Header } from './header';
import { ALPHA_LIMITS } from './settings';
import { shareOf, withId, type Material } from '../model/materials';
import { round, roundDown } from '../model/precision';

export const SETTING_LIMITS = {
  ...VESSEL_LIMITS,
  limeCaO: { min: 0.5, max: 1 },
  alpha: ALPHA_LIMITS,
};

export type BasicSetting = keyof typeof SETTING_LIMITS;

export const limeCaOIn = (materials: Material[]): number =>
  round(shareOf(withId(materials, 'lime'), 'cao'), 8);

export function basicSettingsOf(header: Header): Record<BasicSetting, number> {
  const { capacity, o2Flow } = converterOf(header);
  const { materials, alpha } = header.settings;
  return { capacity, o2Flow, limeCaO: limeCaOIn(materials), alpha };
}

/** The lime's other components give way, if they would no longer fit. */
export const withLimeCaO = (materials: Material[], share: number): Material[] =>
  materials.map((material) => {
    if (material.id !== 'lime') return material;
    const cao = round(100 * share, 6);
    const others = omit(material.analysis, 'cao');
    const kept = Math.min(1, (100 - cao) / (sum(Object.values(others)) || 1));
    return {
      ...material,
      analysis: { cao, ...mapValues(others, (percent = 0) => roundDown(percent * kept, 6)) },
    };
  });

export function withBasicSetting(header: Header, setting: BasicSetting, value: number): Header {
  if (setting === 'alpha') return withSettings(header, { alpha: value });
  if (setting === 'limeCaO')
    return withSettings(header, { materials: withLimeCaO(header.settings.materials, value) });
  return withConverter(header, (converter) => ({ ...converter, [setting]: value }));
}
