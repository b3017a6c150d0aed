import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing `describe` block with `timeZone` as the process's time zone. */
export function setUpTimeZone(timeZone: string): void {
  // Jest gives tests a copy of `process.env`; only the original updates the time zone of `Date`.
  const environment = runInThisContext('process.env') as NodeJS.ProcessEnv;
  const originalTimeZone = environment.TZ;

  beforeAll(() => {
    environment.TZ = timeZone;
  });

  afterAll(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
