import dayjs from 'dayjs';
import minBy from 'lodash/minBy';

export const writeDate = (time: dayjs.ConfigType): string => dayjs(time).format('DD/MM/YYYY');

export const writeTime = (time: dayjs.ConfigType): string => dayjs(time).format('HH:mm');

const twoDigits = (digits: string) => digits.padStart(2, '0');

/** "6", "6:30", "06.30" or "0630" as HH:mm, or null. The keypad has no colon, hence the others. */
export function parseTimeOfDay(text: string): string | null {
  const [, hours, minutes = '00'] = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  return Number(hours) < 24 ? `${twoDigits(hours)}:${minutes}` : null;
}

/** Day first ("7/1/2027", "07.01.27", "070127") or ISO ("2027-01-07") as YYYY-MM-DD, or null. */
export function parseDate(text: string): string | null {
  const typed = text.trim();
  const parts = (
    /^(\d{1,4})[/.,-](\d{1,2})[/.,-](\d{1,4})$/.exec(typed) ??
    /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(typed)
  )?.slice(1);
  if (!parts) return null;
  const [year, month, day] = parts[0].length === 4 ? parts : parts.reverse();
  const date = `${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(day)}`;
  return dayjs(date).format('YYYY-MM-DD') === date ? date : null;
}

const nearest = (candidates: string[], time: Date) =>
  minBy(candidates, (each) => Math.abs(dayjs(each).diff(time)));

/** The same, where a date without its year ("7.1", "0701") is the one nearest to that time. */
export function parseDateNear(text: string, time: Date): string | null {
  const gap = /^\d+$/.test(text.trim()) ? '' : '.';
  const years = [-1, 0, 1].flatMap(
    (offset) => parseDate(text.trim() + gap + (time.getFullYear() + offset)) ?? [],
  );
  return parseDate(text) ?? (text.trim().length > 2 ? nearest(years, time) : null) ?? null;
}

/** The day, as YYYY-MM-DD, on which this time of day is nearest: at 00:05, 23:58 was yesterday. */
export function dayNear(timeOfDay: string, time: Date): string {
  const times = [-1, 0, 1].map(
    (days) => `${dayjs(time).add(days, 'day').format('YYYY-MM-DD')} ${timeOfDay}`,
  );
  return dayjs(nearest(times, time)).format('YYYY-MM-DD');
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
