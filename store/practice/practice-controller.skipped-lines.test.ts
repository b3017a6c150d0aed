import { getScenarioLines } from '@/domain/catalog/catalog';
import { loadDamagedScenarioIds } from '@/services/database/damaged-scenario.queries';
import { createFakeServices, type FakeServices } from '@/test/fakes';
import {
  NEXT_USER_LINE,
  SCENARIO_ID,
  startPractice,
  USER_LINE,
} from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

describe('a corrupt clip', () => {
  beforeEach(() => services.audioAssets.setCorrupt(USER_LINE));

  it('is reported as the cause of the skip', async () => {
    const practice = await startPractice(services);

    expect(practice.getState().result).toEqual({ kind: 'skipped', cause: 'damagedAsset' });
  });

  it('leaves no attempt on its line', async () => {
    const practice = await startPractice(services);

    await practice.advanceToPhase('completed');

    expect(await practice.loadAttempts()).toMatchObject([{ lineId: NEXT_USER_LINE.id }]);
  });

  it('marks the scenario before its line is reached', async () => {
    const { runtime } = await startPractice(services, { lines: 'all' });

    expect(await loadDamagedScenarioIds(runtime.database)).toEqual([SCENARIO_ID]);
  });

  it('does not prevent a fully scored session', async () => {
    const practice = await startPractice(services, { lines: 'all' });

    await jest.runAllTimersAsync();

    expect(await practice.loadSession()).toMatchObject({ isFullyScored: true });
  });

  it('is not looped', async () => {
    const practice = await startPractice(services, { advance: 'manual' });
    await practice.sendEvent({ type: 'loopToggled' });

    await practice.sendEvent({ type: 'playRequested' });

    expect(practice.getState().phase).toBe('waiting');
  });
});

it('marks the scenario when a clip becomes corrupt during the session', async () => {
  const practice = await startPractice(services);

  services.audioAssets.setCorrupt(NEXT_USER_LINE);
  await practice.advanceToPhase('completed');

  expect(await loadDamagedScenarioIds(practice.runtime.database)).toEqual([SCENARIO_ID]);
});

it('stores no session for a scenario with no playable line', async () => {
  getScenarioLines(SCENARIO_ID).forEach((line) => services.audioAssets.setCorrupt(line));
  const practice = await startPractice(services, { lines: 'all' });

  await jest.runAllTimersAsync();

  expect(await practice.loadSession()).toBeNull();
});

it('does not complete a resumed session that has no playable line left', async () => {
  const killedPractice = await startPractice(services, { lines: 'all' });
  await killedPractice.advanceToPhase('countdown');
  await killedPractice.advanceToPhase('playback');
  killedPractice.unmount();
  const { id: sessionId, activeMs } = await killedPractice.loadSession();
  getScenarioLines(SCENARIO_ID).forEach((line) => services.audioAssets.setCorrupt(line));

  const resume = { sessionId, activeMs, nextLineOrder: 3 };
  const practice = await startPractice(services, { lines: 'all', resume });
  await jest.runAllTimersAsync();

  expect(await practice.loadSession()).toMatchObject({ status: 'abandoned' });
});

describe.each(['delayed', 'simultaneous'] as const)('a playback failure in %s mode', (mode) => {
  beforeEach(() => {
    services.audioPlayer.loadOutcome = 'failed';
  });

  it('skips the line', async () => {
    const practice = await startPractice(services, { mode });

    expect(practice.getState().result).toEqual({ kind: 'skipped', cause: 'playbackFailure' });
  });

  it('leaves the microphone closed', async () => {
    await startPractice(services, { mode });

    expect(services.recognizer.isCapturing).toBe(false);
  });

  it('does not mark an intact scenario', async () => {
    const { runtime } = await startPractice(services, { mode });

    expect(await loadDamagedScenarioIds(runtime.database)).toEqual([]);
  });
});
