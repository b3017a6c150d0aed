import { createFakeServices, type FakeServices } from '@/test/fakes';
import { NEXT_USER_LINE, startPractice, USER_LINE } from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

describe('a full disk', () => {
  it('reports the unsaved attempt while practice continues', async () => {
    const practice = await startPractice(services);
    services.databaseDriver.setWritesFailing(true);

    await practice.advanceToPhase('gap');
    await practice.advanceToPhase('playback');

    expect(practice.getState()).toMatchObject({ hasSaveFailed: true, lineIndex: 1 });
  });

  it('is no longer reported after a successful write', async () => {
    const practice = await startPractice(services);
    services.databaseDriver.setWritesFailing(true);
    await practice.advanceToPhase('gap');

    services.databaseDriver.setWritesFailing(false);
    await jest.runAllTimersAsync();

    expect(practice.getState()).toMatchObject({ hasSaveFailed: false, outcome: 'saved' });
  });

  it('ends a session with attempts as unsaved', async () => {
    const practice = await startPractice(services);
    services.databaseDriver.setWritesFailing(true);

    await jest.runAllTimersAsync();

    expect(practice.getState().outcome).toBe('unsaved');
  });

  it('ends a session without attempts as empty', async () => {
    const practice = await startPractice(services);
    services.databaseDriver.setWritesFailing(true);

    await practice.sendEvent({ type: 'exitRequested' });

    expect(practice.getState().outcome).toBe('empty');
  });
});

it("stores attempts after the session's first insert has failed", async () => {
  services.databaseDriver.setStatementListener((sql) => {
    if (sql.includes('INSERT INTO sessions')) throw new Error('database or disk is full');
  });
  const practice = await startPractice(services);

  services.databaseDriver.setStatementListener(null);
  await jest.runAllTimersAsync();

  expect(await practice.loadAttempts()).toHaveLength(2);
});

it('reports a failed write of the attempt that Finish ends', async () => {
  const practice = await startPractice(services, { lines: [USER_LINE], feedbackEnabled: false });
  services.databaseDriver.setStatementListener((sql) => {
    if (sql.includes('INSERT INTO line_attempts')) throw new Error('database or disk is full');
  });
  await practice.advanceToPhase('countdown');

  await practice.sendEvent({ type: 'nextRequested' });

  expect(practice.runtime.toastStore.getState().message).toBe('Your last attempt was not saved.');
});

describe('a slow database', () => {
  async function startWithBlockedDatabase() {
    const practice = await startPractice(services);
    void practice.runtime.database.withConnection(
      () => new Promise((resolve) => setTimeout(resolve, 60_000)),
    );
    return practice;
  }

  it('delays no turn', async () => {
    const practice = await startWithBlockedDatabase();

    const elapsedMs = await practice.advanceToPhase('completed');

    expect(elapsedMs).toBe(USER_LINE.durationMs + NEXT_USER_LINE.durationMs + 2 * (3000 + 1000));
  });

  it('withholds the outcome while writes are queued', async () => {
    const practice = await startWithBlockedDatabase();

    await practice.advanceToPhase('completed');

    expect(practice.getState().outcome).toBeNull();
  });

  it('still receives a queued attempt after the screen unmounts', async () => {
    const practice = await startWithBlockedDatabase();
    await practice.advanceToPhase('gap');

    practice.dispatch({ type: 'exitRequested' });
    practice.unmount();
    await jest.runAllTimersAsync();

    expect(await practice.loadSession()).toMatchObject({ status: 'abandoned', avgScore: 100 });
  });
});
