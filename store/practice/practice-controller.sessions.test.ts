import { planUpNext } from '@/domain/practice/practice-plan';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { loadScenarioOverview } from '@/services/database/scenario-overview.queries';
import { createFakeServices, type FakeServices } from '@/test/fakes';
import {
  NARRATOR_LINE,
  type PracticeHarness,
  startPractice,
  USER_LINE,
} from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

describe('the stored session', () => {
  it('starts in progress', async () => {
    const practice = await startPractice(services, { lines: 'all', speed: 9 });

    expect(await practice.loadSession()).toMatchObject({
      status: 'in_progress',
      sessionType: 'full',
      speedAtStart: 1.5,
    });
  });

  it('is a retry when it has a subset of the lines', async () => {
    const practice = await startPractice(services, { lines: [USER_LINE] });

    expect(await practice.loadSession()).toMatchObject({ sessionType: 'retry' });
  });

  it('is completed after the last line', async () => {
    const practice = await startPractice(services, { lines: 'all' });

    await jest.runAllTimersAsync();

    expect(await practice.loadSession()).toMatchObject({
      status: 'completed',
      avgScore: 100,
      isFullyScored: true,
    });
  });

  it('is not fully scored when Next skips a user line', async () => {
    const practice = await startPractice(services);

    await practice.sendEvent({ type: 'nextRequested' });
    await jest.runAllTimersAsync();

    expect(await practice.loadSession()).toMatchObject({
      status: 'completed',
      isFullyScored: false,
    });
  });

  it('includes the turn that Finish ends early', async () => {
    const practice = await startPractice(services, { lines: [USER_LINE], advance: 'manual' });
    await jest.advanceTimersByTimeAsync(USER_LINE.durationMs + 1000);

    await practice.sendEvent({ type: 'nextRequested' });

    expect(await practice.loadSession()).toMatchObject({ status: 'completed', avgScore: 100 });
  });

  it('is abandoned on exit after an attempt', async () => {
    const practice = await startPractice(services);
    await practice.advanceToPhase('gap');

    await practice.sendEvent({ type: 'exitRequested' });

    expect(await practice.loadSession()).toMatchObject({ status: 'abandoned' });
  });

  it.each(['exitRequested', 'nextRequested'] as const)(
    'is deleted when %s ends it without an attempt',
    async (type) => {
      const practice = await startPractice(services, { lines: [NARRATOR_LINE] });

      await practice.sendEvent({ type });

      expect(await practice.loadSession()).toBeNull();
    },
  );

  it('survives recovery while it is open', async () => {
    const practice = await startPractice(services);

    await practice.runtime.historyStore.getState().recoverSessions();

    expect(await practice.loadSession()).toMatchObject({ status: 'in_progress' });
  });
});

describe('activeMs', () => {
  it('is stored with each attempt', async () => {
    const practice = await startPractice(services);

    const activeMs = await practice.advanceToPhase('gap');

    expect(await practice.loadSession()).toMatchObject({ activeMs });
  });

  it('excludes paused time', async () => {
    const practice = await startPractice(services);
    await jest.advanceTimersByTimeAsync(700);
    await practice.sendEvent({ type: 'pauseRequested' });
    await jest.advanceTimersByTimeAsync(60_000);

    await practice.sendEvent({ type: 'playRequested' });
    const remainingMs = await practice.advanceToPhase('completed');

    expect(await practice.loadSession()).toMatchObject({ activeMs: 700 + remainingMs });
  });

  it('ignores a change of the system time', async () => {
    const practice = await startPractice(services);

    jest.setSystemTime(Date.now() + 3_600_000);
    await practice.advanceToPhase('gap');

    expect(await practice.loadSession()).toMatchObject({ activeMs: USER_LINE.durationMs + 3000 });
  });
});

describe('a session resumed after a kill', () => {
  let practice: PracticeHarness;
  let previousActiveMs: number;

  beforeEach(async () => {
    const killedPractice = await startPractice(services, { lines: 'all' });
    await killedPractice.sendEvent({ type: 'nextRequested' });
    previousActiveMs = await killedPractice.advanceToPhase('gap');
    jest.clearAllTimers();
    const { upNext } = await loadScenarioOverview(killedPractice.runtime.database, new Date());
    const { resume } = planUpNext(upNext!, DEFAULT_SETTINGS);
    practice = await startPractice(services, { lines: 'all', resume });
  });

  it('starts at the line after the last attempt', () => {
    expect(services.audioPlayer.latestLine?.order).toBe(USER_LINE.order + 1);
  });

  it('counts the earlier attempts towards a fully scored session', async () => {
    await jest.runAllTimersAsync();

    expect(await practice.loadSession()).toMatchObject({ isFullyScored: true });
  });

  it('adds to the earlier activeMs', async () => {
    await jest.advanceTimersByTimeAsync(700);

    await practice.sendEvent({ type: 'exitRequested' });

    expect(await practice.loadSession()).toMatchObject({ activeMs: previousActiveMs + 700 });
  });

  it('reports a failed exit write without a new attempt', async () => {
    services.databaseDriver.setWritesFailing(true);

    await practice.sendEvent({ type: 'exitRequested' });

    expect(practice.getState().outcome).toBe('unsaved');
  });
});
