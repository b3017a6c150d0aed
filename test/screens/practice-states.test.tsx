import { act, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { GAP_MS } from '@/domain/practice/turn-timing';
import { openTab, pressButton } from '@/test/app/actions';
import { advanceTime, advanceUntil } from '@/test/app/clock';
import { getHeading, getTab, queryHeading, querySessionRows } from '@/test/app/elements';
import { FIRST_USER_LINE, LINES } from '@/test/app/fixtures';
import { launchApp, openStoredDatabase } from '@/test/app/launch';
import { describeOnAndroid, pressAndroidBack, setAppState, setWindowSize } from '@/test/app/phone';
import {
  advanceToCapture,
  advanceToResult,
  completeSession,
  getLinePosition,
  launchAtUserLine,
} from '@/test/app/practice';
import { countRows } from '@/test/database/test-database';
import { createFakeServices, type FakeServices } from '@/test/fakes';

const EXIT_TITLE = 'End this session?';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

describe('Turn', () => {
  it('shows recognized words live', async () => {
    services.recognizer.setScript({ transcript: 'je voudrais' });
    await launchAtUserLine({ services });
    await advanceToCapture(services);

    await advanceTime(500);

    expect(screen.getByText('je voudrais…')).toBeOnTheScreen();
  });

  it('says "Keep going" when the countdown ends mid-sentence', async () => {
    services.recognizer.setScript({ transcript: 'je voudrais' });
    await launchAtUserLine({ services, settings: { delaySec: 0.5 } });
    await advanceToCapture(services);

    await advanceTime(500);

    expect(screen.getByText('Keep going')).toBeOnTheScreen();
  });

  it('marks every word missed after silence', async () => {
    services.recognizer.setScript({ transcript: '' });
    await launchAtUserLine({ services });

    await advanceToResult(services);

    expect(screen.getByText("Didn't catch that")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^(\S+ \(missed\) ?){4}$/)).toBeOnTheScreen();
  });
});

describe('Banners', () => {
  it.each([
    { startError: 'denied', message: /microphone access is off/ },
    { startError: 'busy', message: /microphone is busy/ },
    { startError: 'unavailable', message: /French recognition isn't set up/ },
    { startError: 'failed', message: /couldn't check that line/ },
  ] as const)('explains $startError while the turn continues', async ({ startError, message }) => {
    services.recognizer.setScript({ startError });
    await launchAtUserLine({ services });

    await advanceTime(FIRST_USER_LINE.durationMs);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByRole('timer', { name: 'Countdown' })).toBeOnTheScreen();
  });

  it.each(['regular', 'small'] as const)(
    'asks for headphones to speak along, on a %s phone',
    async (windowSize) => {
      setWindowSize(windowSize);
      services.audioEnvironment.areHeadphonesConnected = false;

      await launchAtUserLine({ services, settings: { mode: 'simultaneous' } });

      expect(screen.getByRole('alert')).toHaveTextContent(/Connect headphones/);
    },
  );

  it('says that an attempt was not saved', async () => {
    await launchAtUserLine({ services });
    services.databaseDriver.setWritesFailing(true);

    await advanceToResult(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/last attempt was not saved/);
  });
});

describe('Corrupt audio', () => {
  it('says that the line is skipped', async () => {
    services.audioAssets.setCorrupt(FIRST_USER_LINE);

    await launchAtUserLine({ services });

    expect(screen.getByText('Line skipped')).toBeOnTheScreen();
  });

  it('continues with the next line', async () => {
    services.audioAssets.setCorrupt(FIRST_USER_LINE);
    await launchAtUserLine({ services });

    await advanceTime(GAP_MS.skipped);

    expect(getLinePosition()).toHaveTextContent(/^Line 3 /);
  });

  it('ends without a summary when no line is playable', async () => {
    LINES.forEach((line) => services.audioAssets.setCorrupt(line));
    await launchAtUserLine({ services });

    await completeSession();

    expect(screen.getByText(/Nothing was practised/)).toBeOnTheScreen();
    expect(getTab('Scenarios')).toBeSelected();
  });
});

describe('Exit without attempts', () => {
  beforeEach(async () => {
    await launchApp({ services });
    await pressButton('Practise');
    await pressButton('Exit practice');
  });

  it('leaves without a confirmation', () => {
    expect(getTab('Scenarios')).toBeSelected();
  });

  it('stores no session', async () => {
    expect(await countRows(await openStoredDatabase(services), 'sessions')).toBe(0);
  });
});

describe('Exit with an attempt', () => {
  beforeEach(async () => {
    await launchAtUserLine({ services, settings: { delaySec: 1 } });
    await advanceToResult(services);
  });

  it('pauses behind the confirmation', async () => {
    await pressButton('Exit practice');

    await advanceTime(10_000);

    expect(getHeading(EXIT_TITLE)).toBeOnTheScreen();
    expect(getLinePosition()).toHaveTextContent(/^Line 2 /);
  });

  it('keeps the result of a finished turn on "Keep practising"', async () => {
    await pressButton('Exit practice');

    await pressButton('Keep practising');

    expect(screen.getByRole('img', { name: 'Score 100' })).toBeOnTheScreen();
  });

  it('restarts an unfinished turn on "Keep practising"', async () => {
    await pressButton('Next');
    await pressButton('Exit practice');

    await pressButton('Keep practising');

    expect(services.audioPlayer.isPlaying).toBe(true);
  });

  it('saves the session as abandoned on "End session"', async () => {
    await pressButton('Exit practice');

    await pressButton('End session');
    await openTab('History');

    expect(querySessionRows()[0]).toHaveAccessibleName(/Abandoned/);
  });

  describeOnAndroid('Android back', () => {
    it('asks for the same confirmation', async () => {
      await pressAndroidBack();

      expect(getHeading(EXIT_TITLE)).toBeOnTheScreen();
    });

    it('closes the confirmation first', async () => {
      await pressButton('Exit practice');

      await pressAndroidBack();

      expect(queryHeading(EXIT_TITLE)).not.toBeOnTheScreen();
      expect(getLinePosition()).toBeOnTheScreen();
    });
  });
});

describe('Interruption during the countdown', () => {
  beforeEach(async () => {
    await launchAtUserLine({ services });
    await advanceToCapture(services);
  });

  it('closes the microphone in the background', async () => {
    await setAppState('background');

    expect(services.recognizer.isCapturing).toBe(false);
  });

  it('stays paused on foreground', async () => {
    await setAppState('background');

    await setAppState('active');
    await advanceTime(10_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('saves the restarted line after an hour in the background', async () => {
    await setAppState('background');
    await advanceTime(3_600_000);
    await setAppState('active');

    await pressButton('Play');
    await advanceToResult(services);

    const database = await openStoredDatabase(services);
    expect(await countRows(database, 'word_scores')).toBe(FIRST_USER_LINE.words.length);
  });

  it('pauses when headphones are unplugged', async () => {
    await act(async () => services.audioEnvironment.emitInterruption('unplug'));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('Haptics', () => {
  it('marks the end of the countdown', async () => {
    await launchAtUserLine({ services, settings: { delaySec: 1 } });
    await advanceToCapture(services);

    const elapsedMs = await advanceUntil(() => jest.mocked(impactAsync).mock.calls.length > 0);

    expect(elapsedMs).toBe(1000);
  });

  it.each([
    { transcript: 'je voudrais café', feedbackType: NotificationFeedbackType.Success },
    { transcript: 'je voudrais', feedbackType: NotificationFeedbackType.Warning },
  ])('signals $feedbackType for "$transcript"', async ({ transcript, feedbackType }) => {
    services.recognizer.setScript({ transcript });
    await launchAtUserLine({ services });

    await advanceToResult(services);

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([[feedbackType]]);
  });
});

describe('Announcements', () => {
  it.each([
    { advance: 'auto', announcement: '100' },
    { advance: 'manual', announcement: 'Every word clear. Score 100.' },
  ] as const)(
    'says only "$announcement" with $advance advance',
    async ({ advance, announcement }) => {
      await launchAtUserLine({ services, settings: { advance } });

      await advanceToResult(services);

      expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
        [announcement],
      ]);
    },
  );

  it('reads out a banner once the turn has ended', async () => {
    services.audioEnvironment.areHeadphonesConnected = false;
    await launchAtUserLine({ services, settings: { mode: 'simultaneous', advance: 'manual' } });

    await advanceToResult(services);

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [expect.stringMatching(/^Connect headphones/)],
    ]);
  });
});
