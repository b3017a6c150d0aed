import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function formatSpeed(speed: number): string {
  return `${speed.toFixed(1)}×`;
}

export function formatDelay(delaySec: number): string {
  return `${delaySec.toFixed(1)}\u00a0s`;
}

/** Returns minutes and seconds, such as "2:14". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatTime(isoDateTime: string): string {
  return format(parseISO(isoDateTime), 'HH:mm');
}

/** `localDate` is yyyy-MM-dd; `pattern` is a date-fns format. */
export function formatDate(localDate: string, pattern = 'd MMM'): string {
  return format(parseISO(localDate), pattern);
}

/** Returns "Today", "Yesterday" or the date, with its year once it is 300 days old. */
export function formatRelativeDate(localDate: string, now: Date, pattern = 'd MMM'): string {
  const date = parseISO(localDate);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, dayCount < 300 ? pattern : `${pattern} yyyy`);
}
