import dayjs from 'dayjs';
import { z } from 'zod';

import { instant } from './fields';

/** From `start` up to but not including `end`, both in epoch milliseconds. */
export interface Shift {
  start: number;
  end: number;
}

/** Shifts follow the wall clock, so a night with a clock change lasts seven or nine hours. */
export function shiftAt(time: number, shiftStarts: string[]): Shift {
  const day = new Date(time);
  const starts = [-1, 0, 1].flatMap((offset) =>
    shiftStarts.map((start) => {
      const [hours, minutes] = start.split(':').map(Number);
      const date = day.getDate() + offset;
      return new Date(day.getFullYear(), day.getMonth(), date, hours, minutes).getTime();
    }),
  );
  return {
    start: Math.max(...starts.filter((start) => start <= time)),
    end: Math.min(...starts.filter((start) => start > time)),
  };
}

export function isDuring({ start, end }: Shift, at: string): boolean {
  const time = Date.parse(at);
  return time >= start && time < end;
}

/** What fits the report's one page. */
export const NOTE_LENGTH = 1000;

/** A handover note. It belongs to whichever shift holds its time. */
export const noteSchema = z.object({ at: instant, text: z.string().max(NOTE_LENGTH) });

export type Note = z.infer<typeof noteSchema>;

/** Dated mid-shift, so that it stays with its shift if the start times are moved. */
export const blankNote = ({ start, end }: Shift): Note => ({
  at: new Date((start + end) / 2).toISOString(),
  text: '',
});

/** When the first shift of a day, given as YYYY-MM-DD, starts. */
export const firstShiftOn = (date: string, shiftStarts: string[]): number =>
  Math.min(...shiftStarts.map((start) => dayjs(`${date} ${start}`).valueOf()));
