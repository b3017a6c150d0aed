import { formatISO } from 'date-fns/formatISO';

/** Returns the device-local calendar day of `date`, as yyyy-MM-dd. */
export function toLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
