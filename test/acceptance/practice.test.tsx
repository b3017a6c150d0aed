import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import { openTab, pressButton, selectOption, slideSpeed, toggleFeedback } from '@/test/app/actions';
import { advanceTime, advanceUntil } from '@/test/app/clock';
import { getButton, getFeedbackSwitch, getWordStyles, querySessionRows } from '@/test/app/elements';
import { FIRST_USER_LINE, LINES } from '@/test/app/fixtures';
import { launchApp, renderApp } from '@/test/app/launch';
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
import { createFakeServices, type FakeServices } from '@/test/fakes';

let services: FakeServices;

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

describe('Acceptance check 9: airplane mode', () => {
  it('saves a fully scored session without a network request', async () => {
    const requestNetwork = jest.fn();
    Object.assign(globalThis, {
      fetch: requestNetwork,
      XMLHttpRequest: requestNetwork,
      WebSocket: requestNetwork,
    });
    services = await launchApp({ settings: { feedbackEnabled: true, delaySec: 0.5 } });

    await startPractice();
    await completeSession();
    await pressButton('Done');
    await openTab('History');

    expect(services.audioPlayer.requests.map(({ line }) => line)).toEqual(LINES);
    expect(querySessionRows()[0]).toHaveAccessibleName(/Completed, score 100$/);
    expect(requestNetwork).not.toHaveBeenCalled();
  });
});
