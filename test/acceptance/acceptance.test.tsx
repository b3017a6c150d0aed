import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import type { Settings } from '@/domain/settings/settings';
import { loadSettings } from '@/services/database/settings.queries';
import {
  clearAllHistory,
  openCharts,
  openTab,
  pressButton,
  scrollList,
  selectOption,
  slideSpeed,
  toggleFeedback,
  typeClearConfirmation,
} from '@/test/app/actions';
import { advanceTime, advanceUntil } from '@/test/app/clock';
import {
  getButton,
  getFeedbackSwitch,
  getHeading,
  getWordStyles,
  querySessionRows,
} from '@/test/app/elements';
import {
  createScoredSession,
  FIRST_USER_LINE,
  LINES,
  SCENARIO,
  USER_LINES,
} from '@/test/app/fixtures';
import { launchApp, openStoredDatabase, relaunchApp, renderApp } from '@/test/app/launch';
import {
  advanceToCapture,
  advanceToClipEnd,
  advanceToResult,
  completeSession,
  getLinePosition,
  launchAtUserLine,
  startPractice,
  toggleLoop,
} from '@/test/app/practice';
import { countRows, selectRows } from '@/test/database/test-database';
import { createFakeServices, type FakeServices } from '@/test/fakes';

let services: FakeServices;

describe('Acceptance check 1: fresh install', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Get started');
  });

  it('shows the empty state of History', async () => {
    await openTab('History');

    expect(getHeading('No sessions yet')).toBeOnTheScreen();
  });

  it('shows the empty state of Progress', async () => {
    await openTab('Progress');

    expect(getHeading('Finish a session to see progress.')).toBeOnTheScreen();
  });

  it('lists all four categories in Scenarios', async () => {
    const headings = new Set<string>();

    for (let offset = 0; offset <= 4500; offset += 900) {
      await scrollList(offset);
      screen.getAllByRole('heading').forEach((heading) => headings.add(heading.props.children));
    }

    expect([...headings]).toEqual(
      expect.arrayContaining(['Job interview', 'Workplace', 'Travel', 'Everyday']),
    );
  });
});

describe('Acceptance check 2: microphone denied at onboarding', () => {
  beforeEach(async () => {
    services = createFakeServices();
    services.recognizer.readiness = 'permissionNeeded';
    services.recognizer.permissionAnswer = 'denied';
    await renderApp(services);
    await toggleFeedback();
  });

  it('returns the switch to off', () => {
    expect(getFeedbackSwitch()).not.toBeChecked();
  });

  it('finishes a user line without a banner', async () => {
    await pressButton('Get started');
    await startPractice();
    await pressButton('Next');

    await advanceToClipEnd(services);
    await advanceTime(3000);

    expect(screen.getByText('Line practised')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('Acceptance check 3: delayed mode, delay 3 s, feedback on', () => {
  beforeEach(async () => {
    services = await launchAtUserLine({ settings: { mode: 'delayed', delaySec: 3 } });
  });

  it('opens the microphone when the model audio ends', async () => {
    const elapsedMs = await advanceToCapture(services);

    expect(services.audioPlayer.latestLine).toBe(FIRST_USER_LINE);
    expect(elapsedMs / FIRST_USER_LINE.durationMs).toBeCloseTo(1, 1);
  });

  it('shows the countdown during the capture', async () => {
    await advanceToCapture(services);

    expect(screen.getByRole('timer', { name: 'Countdown' })).toBeOnTheScreen();
  });

  it('captures for 3 s', async () => {
    await advanceToCapture(services);

    expect(await advanceToResult(services)).toBe(3000);
  });

  it('colours each word by its status', async () => {
    services.recognizer.setScript({ transcript: 'je voudrais café', confidence: [0.9, 0.4, 0.9] });

    await advanceToResult(services);

    expect(getWordStyles('color')).toEqual([colors.good, colors.weak, colors.missed, colors.good]);
  });
});

describe('Acceptance check 4: switch to simultaneous on line 4', () => {
  beforeEach(async () => {
    services = await launchAtUserLine();
    await pressButton('Next');
    await pressButton('Next');
    await selectOption('Simultaneous');
  });

  it('finishes line 4 in delayed mode', async () => {
    await advanceToCapture(services);

    expect(getLinePosition()).toHaveTextContent(/^Line 4 /);
    expect(services.audioPlayer.isPlaying).toBe(false);
  });

  it('captures line 5 while its audio plays', async () => {
    await advanceUntil(() => services.audioPlayer.latestLine?.order === 5);

    expect(services.audioPlayer.isPlaying).toBe(true);
    expect(services.recognizer.isCapturing).toBe(true);
  });

  it('disables the delay stepper', () => {
    expect(getButton('Shorter delay')).toBeDisabled();
    expect(getButton('Longer delay')).toBeDisabled();
  });
});

// Pitch correction belongs to the audio adapter: see audio-player.service.test.ts.
describe('Acceptance check 5: speed set to 1.5', () => {
  beforeEach(async () => {
    services = await launchAtUserLine({ settings: { speed: 1.5 } });
  });

  it('plays a line in about 1/1.5 of its duration', async () => {
    const playbackMs = await advanceToClipEnd(services);

    expect(playbackMs / FIRST_USER_LINE.durationMs).toBeCloseTo(1 / 1.5, 1);
  });

  it('does not accept 1.6', async () => {
    await slideSpeed(1);
    await slideSpeed(1.6);

    expect(screen.getByLabelText('Speed')).toHaveAccessibilityValue({ text: '1.5×' });
  });
});

describe('Acceptance check 6: manual mode with loop on', () => {
  beforeEach(async () => {
    services = await launchAtUserLine({ settings: { advance: 'manual' } });
    await toggleLoop();
    await advanceToResult(services);
  });

  it('replays the finished line', async () => {
    await advanceUntil(() => services.audioPlayer.isPlaying);

    expect(services.audioPlayer.latestLine).toBe(FIRST_USER_LINE);
  });

  it('advances on Next once the loop is off', async () => {
    await toggleLoop();
    await advanceTime(10_000);

    await pressButton('Next');

    expect(getLinePosition()).toHaveTextContent(/^Line 3 /);
  });
});

describe('Acceptance check 7: "je voudrais café" heard for "Je voudrais un café."', () => {
  beforeEach(async () => {
    services = await launchAtUserLine();
    services.recognizer.setScript({ transcript: 'je voudrais café', confidence: 0.9 });
    await advanceToResult(services);
  });

  it('scores 75', () => {
    expect(screen.getByRole('img', { name: 'Score 75' })).toBeOnTheScreen();
  });

  it('marks "un" as missed', () => {
    expect(screen.getByLabelText('Je voudrais un (missed) café.')).toBeOnTheScreen();
  });
});

describe('Acceptance check 8: complete a scenario', () => {
  beforeEach(async () => {
    await launchApp({ settings: { delaySec: 0.5 } });
    await startPractice();
    await completeSession();
  });

  it('opens the session summary', () => {
    const lineCount = USER_LINES.length;

    expect(screen.getByLabelText(`Lines: ${lineCount} of ${lineCount}`)).toBeOnTheScreen();
  });

  it('lists the session in History as completed', async () => {
    await pressButton('Done');

    await openTab('History');

    expect(querySessionRows()[0]).toHaveAccessibleName(/Completed/);
  });

  it("adds today's point to the Progress chart", async () => {
    await pressButton('Done');

    await openCharts();

    expect(screen.getByRole('img', { name: /Today: practised without a score/ })).toBeOnTheScreen();
  });
});

// The services are fakes here; a browser test and `check:native` cover the real ones.
describe('Acceptance check 9: airplane mode', () => {
  const { fetch, XMLHttpRequest, WebSocket } = globalThis;
  const requestNetwork = jest.fn();

  beforeEach(async () => {
    Object.assign(globalThis, {
      fetch: requestNetwork,
      XMLHttpRequest: requestNetwork,
      WebSocket: requestNetwork,
    });
    services = await launchApp({ settings: { feedbackEnabled: true, delaySec: 0.5 } });
    await startPractice();
    await completeSession();
  });

  afterEach(() => {
    Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket });
  });

  it('plays every line without a network request', () => {
    expect(services.audioPlayer.requests.map(({ line }) => line)).toEqual(LINES);
    expect(requestNetwork).not.toHaveBeenCalled();
  });

  it('saves the scored session', async () => {
    await pressButton('Done');

    await openTab('History');

    expect(querySessionRows()[0]).toHaveAccessibleName(/Completed, score 100$/);
  });
});

// The swipe needs real layout, so a browser test covers it. These press the action that it reveals.
describe('Acceptance check 10: delete one history row', () => {
  beforeEach(async () => {
    const otherSession = { ...createScoredSession('je', 1), id: 'other', scenarioTitle: 'Autre' };
    services = await launchApp({ sessions: [otherSession, createScoredSession('je voudrais')] });
    await openTab('History');
    await pressButton(`Delete ${SCENARIO.title}`);
    await pressButton('Delete session');
  });

  it('removes only that row', () => {
    expect(querySessionRows()).toHaveLength(1);
    expect(querySessionRows()[0]).toHaveAccessibleName(/^Autre, /);
  });

  it('removes only its attempts from storage', async () => {
    const database = await openStoredDatabase(services);

    const rows = await selectRows(database, 'SELECT session_id FROM line_attempts');

    expect(rows).toEqual([{ session_id: 'other' }]);
  });
});

describe('Acceptance check 11: kill the app mid-session', () => {
  it.each([
    { elapsedMinutes: 31, status: 'Abandoned' },
    { elapsedMinutes: 29, status: 'In progress' },
  ])('shows $status after $elapsedMinutes minutes', async ({ elapsedMinutes, status }) => {
    services = await launchAtUserLine();
    await advanceToResult(services);

    await relaunchApp(services, elapsedMinutes);
    await openTab('History');

    expect(querySessionRows()[0]).toHaveAccessibleName(new RegExp(status));
  });
});

describe('Acceptance check 12: clear all history', () => {
  const settings: Settings = {
    mode: 'simultaneous',
    delaySec: 1.5,
    speed: 0.8,
    advance: 'manual',
    feedbackEnabled: true,
    onboarded: true,
    textVisibility: 'partial',
  };

  beforeEach(async () => {
    services = await launchApp({ settings, sessions: [createScoredSession('je voudrais')] });
  });

  it.each(['', 'delete', 'DELETED'])('keeps the button disabled for "%s"', async (text) => {
    await typeClearConfirmation(text);

    expect(getButton('Clear')).toBeDisabled();
  });

  it('deletes every session after "DELETE"', async () => {
    await clearAllHistory();

    expect(await countRows(await openStoredDatabase(services), 'sessions')).toBe(0);
  });

  it('leaves the settings unchanged', async () => {
    await clearAllHistory();

    expect(await loadSettings(await openStoredDatabase(services))).toEqual(settings);
  });
});
