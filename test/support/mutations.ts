import * as fc from 'fast-check';

const NASTY = [
  '',
  '"',
  ',',
  ';',
  '\n',
  '{',
  '}',
  '[',
  ']',
  '-',
  '.',
  'e999',
  '0',
  'null',
  '"__proto__":{},',
  '\\',
  'ÿ',
];

/** The text's bytes with a few stretches cut out, replaced or added. */
export const mutationsOf = (text) =>
  fc
    .array(fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(6), fc.constantFrom(...NASTY)), {
      minLength: 1,
      maxLength: 3,
    })
    .map((edits) =>
      edits.reduce(
        (bytes, [at, length, insert]) =>
          Buffer.concat([
            bytes.subarray(0, at),
            Buffer.from(insert, 'latin1'),
            bytes.subarray(at + length),
          ]),
        Buffer.from(text),
      ),
    );
