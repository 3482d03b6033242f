export const PLANT_NUMBER_LENGTH = 32;

/** One line, no longer than the limit. */
export const tidyPlantNumber = (text: string): string =>
  text.replace(/\s+/g, ' ').trim().slice(0, PLANT_NUMBER_LENGTH);

/** Counts the last run of digits up by one, keeping its width: K2-0099 is followed by K2-0100. */
export function nextPlantNumber(previous: string): string {
  if (!/\d/.test(previous)) return '';
  const next = previous.replace(/\d+(?=\D*$)/, (digits) =>
    String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0'),
  );
  return tidyPlantNumber(next);
}
