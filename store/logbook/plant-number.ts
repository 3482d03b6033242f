export const PLANT_NUMBER_LENGTH = 32;

/** One line, no longer than the limit. */
export const tidyPlantNumber = (text: string): string =>
  text.replace(/\s+/g, ' ').trim().slice(0, PLANT_NUMBER_LENGTH);

/** A year after a number: the 27 of 0456/27 or 0456-27, the 2027 of 456.2027. Not the 27 of 2027-27. */
const WITH_YEAR = /^(?!\D*20\d\d\D\d+$)(.*\d\d)(\/\d\d|[/.-]20\d\d|(?<=\d{3})[.-]\d\d)$/;

/** Counts the last run of digits but a year up by one, keeping its width: K2-0099, K2-0100. */
export function nextPlantNumber(previous: string): string {
  if (!/\d/.test(previous)) return '';
  const [, counted = previous, year = ''] = WITH_YEAR.exec(previous) ?? [];
  const next = counted.replace(/\d+(?=\D*$)/, (digits) =>
    String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0'),
  );
  return tidyPlantNumber(next + year);
}

/** A figure that rises as plant numbers count up, or NaN. */
export function rankOf(number = ''): number {
  if (/^\d+$/.test(number)) return Number(number);
  const [, counted = number, year = ''] = WITH_YEAR.exec(number) ?? [];
  const runs = `${year} ${counted}`.match(/\d+/g) ?? [NaN];
  return runs.map(Number).reduce((rank, run) => 1e6 * rank + run);
}
