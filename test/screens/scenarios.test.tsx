import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { SCENARIOS } from '@/domain/catalog/catalog';
import { openScenario, openTab, pressButton, selectOption, slideSpeed } from '@/test/app/actions';
import { advanceTime, advanceUntil } from '@/test/app/clock';
import {
  createRowPattern,
  getButton,
  getHeading,
  getOption,
  getTab,
  queryHeading,
  querySessionRows,
} from '@/test/app/elements';
import {
  createScoredSession,
  createSession,
  FIRST_USER_LINE,
  LINES,
  SCENARIO,
} from '@/test/app/fixtures';
import { launchApp, openStoredDatabase, relaunchApp } from '@/test/app/launch';
import { describeOnAndroid, pressAndroidBack, setAppState } from '@/test/app/phone';
import {
  advanceToResult,
  getLinePosition,
  launchAtSummary,
  launchAtUserLine,
} from '@/test/app/practice';
import { countRows } from '@/test/database/test-database';
import { createFakeServices, type FakeServices } from '@/test/fakes';

const USER_BUBBLE_LABEL = 'Vous: Je voudrais un café.';

let services: FakeServices;

describe('Scenario list', () => {
  it('shows only the category of the selected chip', async () => {
    const travelScenarios = SCENARIOS.filter(({ category }) => category === 'travel');
    await launchApp();

    await selectOption('Travel');

    expect(getButton(createRowPattern(travelScenarios[0]!))).toBeOnTheScreen();
    expect(queryHeading('Job interview')).not.toBeOnTheScreen();
  });

  it('removes the filter with the All chip', async () => {
    await launchApp();
    await selectOption('Travel');

    await selectOption('All');

    expect(getHeading('Job interview')).toBeOnTheScreen();
  });

  it('describes a practised scenario in its row', async () => {
    await launchApp({ sessions: [createScoredSession('je voudrais café', 1)] });

    await selectOption('Everyday');

    expect(getButton(createRowPattern(SCENARIO))).toHaveAccessibleName(
      /lines, Yesterday, best score 75$/,
    );
  });
});

describe('Scenario with a corrupt clip', () => {
  beforeEach(() => {
    services = createFakeServices();
    services.audioAssets.setCorrupt(FIRST_USER_LINE);
  });

  it('warns in its detail screen', async () => {
    await launchApp({ services });

    await openScenario();

    expect(screen.getByRole('alert')).toHaveTextContent(/Some audio can't be read/);
  });

  it('is marked "needs reinstall" after a relaunch', async () => {
    await launchAtUserLine({ services });

    await relaunchApp(services);
    await selectOption('Everyday');

    expect(getButton(createRowPattern(SCENARIO))).toHaveAccessibleName(/needs reinstall$/);
  });
});

describe('Start sheet', () => {
  beforeEach(async () => {
    services = await launchApp({
      settings: { mode: 'simultaneous', delaySec: 4.5, speed: 0.8, advance: 'manual' },
    });
    await openScenario();
    await pressButton('Start');
  });

  it('is prefilled from Settings', () => {
    expect(getOption('Simultaneous')).toBeChecked();
    expect(screen.getByLabelText('Delay 4.5 seconds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed')).toHaveAccessibilityValue({ text: '0.8×' });
    expect(getOption('Manual')).toBeChecked();
  });

  it('lets a screen reader adjust the speed', async () => {
    const slider = screen.getByRole('adjustable', { name: 'Speed' });

    await fireEventAsync(slider, 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(slider).toHaveAccessibilityValue({ text: '0.9×' });
  });

  it('starts Practice with a changed option', async () => {
    await slideSpeed(1.2);

    await pressButton('Start practice');

    expect(services.audioPlayer.requests[0]?.speed).toBe(1.2);
  });

  describeOnAndroid('Android back', () => {
    it('closes the sheet first', async () => {
      await pressAndroidBack();

      expect(queryHeading('Set up your session')).not.toBeOnTheScreen();
      expect(getButton('Start')).toBeOnTheScreen();
    });

    it('leaves the screen on the second press', async () => {
      await pressAndroidBack();
      await pressAndroidBack();

      expect(getTab('Scenarios')).toBeSelected();
    });
  });
});

describe('Listen first', () => {
  beforeEach(async () => {
    services = await launchApp();
    await openScenario();
  });

  function getPlayedLines() {
    return services.audioPlayer.requests.map(({ line }) => line);
  }

  async function listenUntilUserLine(): Promise<void> {
    await pressButton('Listen');
    await advanceUntil(() => services.audioPlayer.latestLine === FIRST_USER_LINE);
  }

  it('plays only the tapped line', async () => {
    await pressButton(USER_BUBBLE_LABEL);
    await advanceTime(10_000);

    expect(getPlayedLines()).toEqual([FIRST_USER_LINE]);
  });

  it('plays the whole dialogue without storing a session', async () => {
    await pressButton('Listen');
    await advanceTime(120_000);

    expect(getPlayedLines()).toEqual(LINES);
    expect(await countRows(await openStoredDatabase(services), 'sessions')).toBe(0);
  });

  it('highlights the current bubble', async () => {
    await listenUntilUserLine();

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(USER_BUBBLE_LABEL);
  });

  it('scrolls the current bubble into view', async () => {
    await fireEventAsync(getButton(USER_BUBBLE_LABEL), 'layout', {
      nativeEvent: { layout: { y: 1000 } },
    });

    await listenUntilUserLine();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 850, animated: true });
  });

  it.each([
    { cause: 'Stop', stopListening: () => pressButton('Stop') },
    { cause: 'leaving', stopListening: () => pressButton('Back') },
    { cause: 'backgrounding', stopListening: () => setAppState('background') },
  ])('gives up the audio session on $cause', async ({ stopListening }) => {
    await pressButton('Listen');

    await stopListening();
    await advanceTime(10_000);

    expect(getPlayedLines()).toHaveLength(1);
    expect(services.audioPlayer.isSessionActive).toBe(false);
  });
});

describe('Up next', () => {
  it('starts an A2 scenario for a new learner', async () => {
    services = await launchApp();

    await pressButton('Practise');

    const scenario = SCENARIOS.find(({ id }) => id === services.audioPlayer.latestLine?.scenarioId);
    expect(scenario?.level).toBe('A2');
  });

  it('offers a review one day after an unscored session', async () => {
    await launchApp({ sessions: [createSession({ daysAgo: 1 })] });

    expect(getHeading(SCENARIO.title)).toBeOnTheScreen();
    expect(getButton('Review')).toBeOnTheScreen();
  });

  it('offers a new scenario once the review is completed', async () => {
    await launchAtSummary({ sessions: [createSession({ daysAgo: 1 })] });

    await pressButton('Done');

    expect(getButton('Practise')).toBeOnTheScreen();
  });

  it('resumes an interrupted session at its next line', async () => {
    services = await launchAtUserLine();
    await advanceToResult(services);
    await relaunchApp(services, 5);

    await pressButton('Resume');

    expect(getLinePosition()).toHaveTextContent(/^Line 3 /);
  });

  it('keeps a resumed session as one History row', async () => {
    await launchAtSummary();

    await pressButton('Done');
    await openTab('History');

    expect(querySessionRows()).toHaveLength(1);
  });
});
