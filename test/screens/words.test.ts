import { el } from '@/components/i18n/el';
import { en } from '@/components/i18n/en';
import { WORDS } from '@/components/i18n/words';

const flat = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flat(value, `${path}${key}.`),
  );
const blanks = (tree) =>
  flat(tree).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]);

test('each Greek entry has the blanks of its English one', () => {
  expect(blanks(el)).toEqual(blanks(en));
});

test('no English word is left in Greek', () => {
  const latin = flat(el).flatMap(
    ([, text]) => text.replace(/{{\w+}}/g, '').match(/[A-Za-z]{3,}/g) ?? [],
  );
  expect([...new Set(latin)].sort()).toEqual([
    'CSV',
    'CaO',
    'Excel',
    'FeCr',
    'FeMn',
    'FeSi',
    'FeSiAl',
    'JSON',
    'MgO',
    'PDF',
    'SiAlCa',
    'SiMn',
    'SiO',
    'Turndown',
    'UTF',
    'Unicode',
    'ppm',
    'xlsx',
  ]);
});

test('figures have their language’s mark, no grouping and no −0', () => {
  const { f } = WORDS.el;
  expect([
    f.figure('o2Volume', 12345.6),
    f.signed('biasC', -0.0004),
    f.signed('biasT', -2.25),
    f.ends('c', { min: 0.04, max: 0.1 }),
  ]).toEqual(['12346', '0,000', '−2,3', '0,04–0,10']);
});
