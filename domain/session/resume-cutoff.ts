import { subMinutes } from 'date-fns/subMinutes';

const RESUME_TIMEOUT_MINUTES = 30;

/** Returns the earliest `startedAt` at which a session in progress can still be resumed. */
export function getResumeCutoff(now: Date): string {
  return subMinutes(now, RESUME_TIMEOUT_MINUTES).toISOString();
}
