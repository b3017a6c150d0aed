import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { RecognizerReadiness } from '@/services/recognizer/recognizer.types';
import {
  pressButton,
  selectOption,
  toggleFeedback,
  typeClearConfirmation,
} from '@/test/app/actions';
import { advanceTime } from '@/test/app/clock';
import { delayStatements } from '@/test/app/database-faults';
import {
  getButton,
  getFeedbackSwitch,
  getHeading,
  getOption,
  queryHeading,
} from '@/test/app/elements';
import { launchApp, relaunchApp, renderApp } from '@/test/app/launch';
import { describeOnAndroid, pressAndroidBack, setAppState } from '@/test/app/phone';
import { createFakeServices, type FakeServices } from '@/test/fakes';

const READY_TEXT = 'French recognition is ready on this phone';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openOnboarding(readiness: RecognizerReadiness): Promise<void> {
  services.recognizer.readiness = readiness;
  await renderApp(services);
}

async function openSettings(
  readiness: RecognizerReadiness,
  feedbackEnabled = false,
): Promise<void> {
  services.recognizer.readiness = readiness;
  await launchApp({ services, settings: { feedbackEnabled } });
  await pressButton('Settings');
}

describe.each([
  { screenName: 'first launch', openScreen: openOnboarding },
  { screenName: 'Settings', openScreen: openSettings },
])('Feedback switch in $screenName', ({ openScreen }) => {
  it('reports readiness once permission is granted', async () => {
    await openScreen('permissionNeeded');

    await toggleFeedback();

    expect(getFeedbackSwitch()).toBeChecked();
    expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
  });

  it.each([
    { readiness: 'languageInstallable', advice: /must download French/, checked: true },
    { readiness: 'dictationNeeded', advice: /needs French Dictation/, checked: true },
    { readiness: 'unsupported', advice: /can't recognise French offline/, checked: false },
    { readiness: 'checkFailed', advice: /didn't respond/, checked: false },
  ] as const)('explains $readiness', async ({ readiness, advice, checked }) => {
    await openScreen(readiness);

    await toggleFeedback();

    expect(screen.getByRole('alert')).toHaveTextContent(advice);
    expect(screen.getByRole('switch', { checked })).toBeOnTheScreen();
  });

  it('stays off when switched off during the request', async () => {
    services.recognizer.requestPermission = () =>
      new Promise((resolve) => setTimeout(resolve, 500));
    await openScreen('ready');

    await toggleFeedback();
    await toggleFeedback();
    await advanceTime(500);

    expect(getFeedbackSwitch()).not.toBeChecked();
  });

  it('installs French on request', async () => {
    await openScreen('languageInstallable');
    await toggleFeedback();

    await pressButton('Install French');

    expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
  });

  it.each(['permissionBlocked', 'dictationNeeded'] as const)(
    'rechecks %s on foreground',
    async (readiness) => {
      await openScreen(readiness);
      await toggleFeedback();
      await setAppState('background');
      services.recognizer.readiness = 'ready';

      await setAppState('active');

      expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
    },
  );
});

describe('Settings', () => {
  it('asks again for a permission that has lapsed', async () => {
    await openSettings('permissionNeeded', true);

    await pressButton('Allow microphone');

    expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
  });

  it('links to system settings when permission is blocked', async () => {
    await openSettings('permissionBlocked');
    await toggleFeedback();

    await pressButton('Open system settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps a changed default after a relaunch', async () => {
    await openSettings('ready');
    await selectOption('Manual');

    await relaunchApp(services);
    await pressButton('Settings');

    expect(getOption('Manual')).toBeChecked();
  });

  it('says when a change cannot be saved', async () => {
    await openSettings('ready');
    services.databaseDriver.setWritesFailing(true);

    await selectOption('Manual');

    expect(screen.getByText(/Couldn't save that setting/)).toBeOnTheScreen();
  });
});

describe('A slow clear', () => {
  beforeEach(async () => {
    delayStatements(services, /VACUUM/, 2000);
    await launchApp({ services });
    await typeClearConfirmation('DELETE');
    await pressButton('Clear');
  });

  it('shows a busy state', () => {
    expect(getButton('Clearing')).toBeBusy();
  });

  it('closes the dialog when it finishes', async () => {
    await advanceTime(2000);

    expect(queryHeading('Clear all history?')).not.toBeOnTheScreen();
  });

  describeOnAndroid('Android back', () => {
    it('keeps the busy dialog open', async () => {
      await pressAndroidBack();

      expect(queryHeading('Clear all history?')).toBeOnTheScreen();
    });
  });
});

describeOnAndroid('Android back in Settings', () => {
  it('closes the dialog first', async () => {
    await launchApp();
    await typeClearConfirmation('DEL');

    await pressAndroidBack();

    expect(queryHeading('Clear all history?')).not.toBeOnTheScreen();
    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});

it('says at first launch that denied feedback can be enabled later', async () => {
  services.recognizer.permissionAnswer = 'denied';
  await openOnboarding('permissionNeeded');

  await toggleFeedback();

  expect(screen.getByRole('alert')).toHaveTextContent(/enable feedback later from Settings/);
});
