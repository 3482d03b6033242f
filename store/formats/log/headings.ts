// The headings that Turndown writes. They are part of the file format, so they stay put when a
// screen's wording changes.

import upperFirst from 'lodash/upperFirst';

import { LAB_COLUMNS, LADLE_COLUMNS, type Stock } from './meanings';
import type { Language } from '../../logbook/settings';
import { withId } from '../../model/materials';
import { LAB } from '../../model/quantities';
import { LADLE_ELEMENTS } from '../../model/tap/alloys';

export type Heading = Record<Language, string>;

const HEADINGS = new Map<string, [en: string, el: string]>([
  ['heat', ['Heat', 'Χύτευση']],
  ['date', ['Time', 'Ώρα']],
  ['converter', ['Converter', 'Μεταλλάκτης']],
  ['grade', ['Grade', 'Ποιότητα']],
  ['hmMass', ['Hot metal (t)', 'Χυτοσίδηρος (t)']],
  ['hmTemp', ['Hot metal temperature (°C)', 'Θερμοκρασία χυτοσιδήρου (°C)']],
  ...['C', 'Si', 'Mn', 'P', 'S'].map((symbol): Entry => [
    `hm${symbol}`,
    [`Hot metal ${symbol} (%)`, `${symbol} χυτοσιδήρου (%)`],
  ]),
  ['scrap', ['Scrap (t)', 'Σκραπ (t)']],
  ['lime', ['Lime (t)', 'Άσβεστος (t)']],
  ['dolomite', ['Dolomite (t)', 'Δολομίτης (t)']],
  ['ore', ['Iron ore (t)', 'Σιδηρομετάλλευμα (t)']],
  ['limestone', ['Limestone (t)', 'Ασβεστόλιθος (t)']],
  ['rawDolomite', ['Raw dolomite (t)', 'Ωμός δολομίτης (t)']],
  ['coal', ['Coal (t)', 'Γαιάνθρακας (t)']],
  ['sinter', ['Sinter (t)', 'Πυροσυσσωμάτωμα (t)']],
  ['millScale', ['Mill scale (t)', 'Καλαμίνα (t)']],
  ['dri', ['Sponge iron (t)', 'Σπογγώδης σίδηρος (t)']],
  ['pigIron', ['Pig iron (t)', 'Χελώνες χυτοσιδήρου (t)']],
  ['magnesite', ['Burnt magnesite (t)', 'Μαγνησία (t)']],
  ['fuelFeSi', ['FeSi fuel (t)', 'Καύσιμο FeSi (t)']],
  ['o2Volume', ['Oxygen (Nm³)', 'Οξυγόνο (Nm³)']],
  ['c', ['Measured C (%)', 'Μέτρηση C (%)']],
  ['t', ['Measured T (°C)', 'Μέτρηση T (°C)']],
  ...LAB.map((element): Entry => [
    LAB_COLUMNS[element],
    [`Measured ${upperFirst(element)} (%)`, `Μέτρηση ${upperFirst(element)} (%)`],
  ]),
  ['steel', ['Steel (t)', 'Χάλυβας (t)']],
  ...LADLE_ELEMENTS.map((element): Entry => [
    LADLE_COLUMNS[element],
    [`Ladle ${upperFirst(element)} (%)`, `${upperFirst(element)} κάδου (%)`],
  ]),
  ...['siMn', 'feSi', 'feMn', 'feCr', 'feSiAl', 'siAlCa'].map((id): Entry => [
    id,
    [`${upperFirst(id)} (kg)`, `${upperFirst(id)} (kg)`],
  ]),
  ['feMnMediumC', ['FeMn medium C (kg)', 'FeMn μέσου άνθρακα (kg)']],
  ['carburiser', ['Carburiser (kg)', 'Ενανθρακωτικό (kg)']],
  ['aluminium', ['Aluminium (kg)', 'Αλουμίνιο (kg)']],
]);

type Entry = [string, [en: string, el: string]];

export function headingOf(id: string, { materials, alloys }: Stock): Heading {
  const material = withId(materials, id);
  const own = material ? `${material.name ?? id} (t)` : `${withId(alloys, id)?.name ?? id} (kg)`;
  const [en, el] = HEADINGS.get(id) ?? [own, own];
  return { en, el };
}

/** The heading without its unit. */
export const meaningName = (id: string, stock: Stock, language: Language): string =>
  headingOf(id, stock)[language].replace(/ \([^(]*$/, '');
