import dayjs from 'dayjs';

export const writeDate = (time: dayjs.ConfigType): string => dayjs(time).format('DD/MM/YYYY');

export const writeTime = (time: dayjs.ConfigType): string => dayjs(time).format('HH:mm');

const twoDigits = (digits: string) => digits.padStart(2, '0');

/** "6", "6:30", "06.30" or "0630" as HH:mm, or null. The keypad has no colon, hence the others. */
export function parseTimeOfDay(text: string): string | null {
  const [, hours, minutes = '00'] = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  return Number(hours) < 24 ? `${twoDigits(hours)}:${minutes}` : null;
}

/** Day first ("7/1/2027", "07.01.27") or ISO ("2027-01-07") as YYYY-MM-DD, or null. */
export function parseDate(text: string): string | null {
  const parts = /^(\d{1,4})[/.,-](\d{1,2})[/.,-](\d{1,4})$/.exec(text.trim())?.slice(1);
  if (!parts) return null;
  const [year, month, day] = parts[0].length === 4 ? parts : parts.reverse();
  const date = `${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(day)}`;
  return dayjs(date).format('YYYY-MM-DD') === date ? date : null;
}

/** When the local clock showed this: never as it is put forward, twice as it is put back. */
export function instantsAt(date: string, timeOfDay: string): Date[] {
  const shown = `${date} ${timeOfDay}`;
  return [-60, -30, 0, 30, 60]
    .map((minutes) => dayjs(shown).add(minutes, 'minute'))
    .filter((time) => time.format('YYYY-MM-DD HH:mm') === shown)
    .map((time) => time.toDate());
}

/** Typed start times, in which a blank is a shift that the plant does not work. */
export function readShiftStarts(texts: string[]) {
  const times = texts.map(parseTimeOfDay);
  const starts = times.filter((time) => time !== null).sort();
  const problems = times.map((time, i) => {
    if (time) return times.indexOf(time) < i ? ('twice' as const) : undefined;
    const needed = i === 0 && starts.length === 0;
    return needed || texts[i].trim() !== '' ? ('notATime' as const) : undefined;
  });
  return { starts: problems.some(Boolean) ? null : starts, problems };
}
