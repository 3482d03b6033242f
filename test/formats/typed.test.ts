import * as fc from 'fast-check';

import { parseNumber, writeNumber } from '@/store/formats/numbers';
import { instantsAt, parseDate, parseTimeOfDay, readShiftStarts } from '@/store/formats/times';
import { nextPlantNumber } from '@/store/logbook/plant-number';

import { between } from '../support/heats';

test.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  [' 0,08 ', 0.08],
  [',5', 0.5],
  ['7.', 7],
  ['-3', -3],
  ['-0', 0],
])('“%s” is %d', (text, value) => {
  expect(parseNumber(text)).toBe(value);
});

test.each([
  '',
  ' ',
  '.',
  '4.5.1',
  '1e9',
  '1,000.5',
  '7 500',
  '0x10',
  'Infinity',
  '5t',
  '9'.repeat(400),
])('“%s” is not a number', (text) => {
  expect(parseNumber(text)).toBeNaN();
});

test('a written number reads back, in either language', () => {
  fc.assert(
    fc.property(between(-1e5, 1e5, 4), fc.constantFrom('en', 'el'), (value, language) => {
      expect(parseNumber(writeNumber(value, language))).toBe(value);
    }),
  );
  expect([writeNumber(7500, 'el'), writeNumber(-0.0001, 'el', 3)]).toEqual(['7500', '0,000']);
});

test.each([
  ['6', '06:00'],
  ['630', '06:30'],
  ['23,59', '23:59'],
  ['6:5', null],
  ['12:60', null],
  ['', null],
])('the time “%s” is %s', (text, time) => {
  expect(parseTimeOfDay(text)).toBe(time);
});

test.each([
  ['7/1/2027', '2027-01-07'],
  ['2027-01-07', '2027-01-07'],
  ['29.02.28', '2028-02-29'],
  ['29.02.27', null],
  ['1/13/2027', null],
])('the date “%s” is %s', (text, date) => {
  expect(parseDate(text)).toBe(date);
});

test('any text gives a value or a refusal', () => {
  const pieces = fc.array(
    fc.oneof(fc.nat(2100).map(String), fc.nat(31).map(String), fc.constantFrom(...'.,:/- e')),
    { maxLength: 6 },
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        pieces.map((each) => each.join('')),
      ),
      (text) => {
        expect(Math.abs(parseNumber(text))).not.toBe(Infinity);
        expect(
          instantsAt(parseDate(text) ?? '2027-01-07', parseTimeOfDay(text) ?? '12:00'),
        ).toHaveLength(1);
      },
    ),
    { numRuns: 3000 },
  );
});

test('shift starts are sorted; a repeat or none at all is refused', () => {
  expect(readShiftStarts(['19', '', '7']).starts).toEqual(['07:00', '19:00']);
  expect(readShiftStarts(['7', '07:00'])).toEqual({ starts: null, problems: [undefined, 'twice'] });
  expect(readShiftStarts(['', '']).starts).toBeNull();
});

test.each([
  ['K2-0099', 'K2-0100'],
  ['999', '1000'],
  ['0456/27', '0457/27'],
  ['456-2027', '457-2027'],
  ['2027-27', '2027-28'],
  ['27/0456', '27/0457'],
  ['K2-2027', 'K2-2028'],
  ['41/B', '42/B'],
  ['90071992547409930', '90071992547409931'],
  ['trial', ''],
])('plant number %s is followed by “%s”', (number, next) => {
  expect(nextPlantNumber(number)).toBe(next);
});
