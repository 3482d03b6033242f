import { LANGUAGES, type Language } from '../../logbook/settings';
import { HOT_METAL_FIELDS } from '../../model/charge';
import { BATH } from '../../model/quantities';

export const MORE_ADDITIONS = ['limestone', 'rawDolomite', 'coal'] as const;
export const ADDITIONS = ['scrap', 'lime', 'dolomite', 'ore', ...MORE_ADDITIONS] as const;
export const OBSERVED_FIELDS = [...HOT_METAL_FIELDS, ...ADDITIONS, 'o2Volume', ...BATH] as const;

export type ObservedField = (typeof OBSERVED_FIELDS)[number];

export const LOG_FIELDS = ['grade', ...OBSERVED_FIELDS] as const;

export type LogField = (typeof LOG_FIELDS)[number];

/**
 * The heading that Turndown writes for each column, and other names that it knows. They are part of
 * the file format, so they stay put when a screen's wording changes.
 */
export const COLUMN_NAMES: Record<LogField, Record<Language, string> & { also: string }> = {
  grade: { en: 'Grade', el: 'Ποιότητα', also: 'grade code, steel grade, ποιότητα χάλυβα' },
  hmMass: {
    en: 'Hot metal (t)',
    el: 'Χυτοσίδηρος (t)',
    also: 'hm weight, μάζα χυτοσιδήρου, βάρος χυτοσιδήρου',
  },
  hmTemp: { en: 'Hot metal temperature (°C)', el: 'Θερμοκρασία χυτοσιδήρου (°C)', also: '' },
  hmC: { en: 'Hot metal C (%)', el: 'C χυτοσιδήρου (%)', also: 'hm carbon, άνθρακας χυτοσιδήρου' },
  hmSi: {
    en: 'Hot metal Si (%)',
    el: 'Si χυτοσιδήρου (%)',
    also: 'si, silicon, hm silicon, πυρίτιο, πυρίτιο χυτοσιδήρου',
  },
  hmMn: {
    en: 'Hot metal Mn (%)',
    el: 'Mn χυτοσιδήρου (%)',
    also: 'mn, manganese, hm manganese, μαγγάνιο, μαγγάνιο χυτοσιδήρου',
  },
  hmP: {
    en: 'Hot metal P (%)',
    el: 'P χυτοσιδήρου (%)',
    also: 'p, phosphorus, hm phosphorus, φώσφορος, φώσφορος χυτοσιδήρου',
  },
  hmS: {
    en: 'Hot metal S (%)',
    el: 'S χυτοσιδήρου (%)',
    also: 's, sulphur, sulfur, hm sulphur, hm sulfur, θείο, θείο χυτοσιδήρου',
  },
  scrap: { en: 'Scrap (t)', el: 'Σκραπ (t)', also: 'scrap mass, scrap weight, παλαιοσίδηρος' },
  lime: { en: 'Lime (t)', el: 'Άσβεστος (t)', also: 'burnt lime, quicklime, ασβέστης' },
  dolomite: { en: 'Dolomite (t)', el: 'Δολομίτης (t)', also: 'burnt dolomite, dolime' },
  ore: { en: 'Iron ore (t)', el: 'Σιδηρομετάλλευμα (t)', also: 'μετάλλευμα' },
  limestone: { en: 'Limestone (t)', el: 'Ασβεστόλιθος (t)', also: '' },
  rawDolomite: { en: 'Raw dolomite (t)', el: 'Ωμός δολομίτης (t)', also: 'ακατέργαστος δολομίτης' },
  coal: { en: 'Coal (t)', el: 'Γαιάνθρακας (t)', also: 'coke, anthracite, κάρβουνο' },
  o2Volume: {
    en: 'Oxygen (Nm³)',
    el: 'Οξυγόνο (Nm³)',
    also: 'o2, oxygen volume, oxygen blown, total oxygen, όγκος οξυγόνου',
  },
  c: {
    en: 'Measured C (%)',
    el: 'Μέτρηση C (%)',
    also:
      'carbon, end c, end carbon, final c, final carbon, tap c, tap carbon, turndown c, ' +
      'turndown carbon, measured carbon, άνθρακας, τελικός άνθρακας',
  },
  t: {
    en: 'Measured T (°C)',
    el: 'Μέτρηση T (°C)',
    also:
      'temp, end t, end temp, final t, final temp, tap t, tap temp, tapping temp, turndown t, ' +
      'turndown temp, measured temp, θερμοκρασία, τελική θερμοκρασία, θερμοκρασία απόχυσης',
  },
};

/** A heading without its case, accents, units and punctuation. */
const bare = (heading: string) =>
  heading
    .slice(0, 100)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ')
    .replace(/\([^)]*\)|\[[^\]]*\]|°\s*c|[\s_,/]+(kg|tonnes|nm3|m3|pct)\s*$|,\s*t\s*$/g, '')
    .replace(/[^a-z0-9α-ω]/g, '')
    .replace(/υγρο[συ]/, '')
    .replace('hotmetal', 'hm')
    .replace('temperature', 'temp');

const FIELD_BY_NAME = new Map(
  LOG_FIELDS.flatMap((field) => {
    const names = COLUMN_NAMES[field];
    const all = [field, ...LANGUAGES.map((language) => names[language]), ...names.also.split(', ')];
    return all.filter(Boolean).map((name) => [bare(name), field] as const);
  }),
);

export const fieldNamed = (heading: string): LogField | undefined =>
  FIELD_BY_NAME.get(bare(heading));
