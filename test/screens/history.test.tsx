import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import {
  clearAllHistory,
  openNewestSession,
  openTab,
  pressButton,
  scrollList,
  selectOption,
} from '@/test/app/actions';
import { advanceTime } from '@/test/app/clock';
import { delayStatements, failStatements } from '@/test/app/database-faults';
import {
  getButton,
  getHeading,
  getTab,
  getWordStyles,
  queryHeading,
  querySessionRows,
} from '@/test/app/elements';
import {
  createAttempt,
  createScoredSession,
  createSession,
  FIRST_USER_LINE,
  SCENARIO,
  USER_LINES,
} from '@/test/app/fixtures';
import { launchApp } from '@/test/app/launch';
import { describeOnAndroid, pressAndroidBack, setAppState } from '@/test/app/phone';
import { completeSession } from '@/test/app/practice';
import { createFakeServices, type FakeServices } from '@/test/fakes';

let services: FakeServices;

describe('History list', () => {
  it('offers a scenario when it is empty', async () => {
    await launchApp();
    await openTab('History');

    await pressButton('Choose a scenario');

    expect(getTab('Scenarios')).toBeSelected();
  });

  it('describes each session, newest first', async () => {
    await launchApp({
      sessions: [
        createSession({ daysAgo: 1, status: 'abandoned', modeAtStart: 'simultaneous' }),
        createSession({ daysAgo: 2, sessionType: 'retry', speedAtStart: 0.8 }),
        createScoredSession('je voudrais café'),
      ],
    });

    await openTab('History');

    expect(querySessionRows().map((row) => row.props.accessibilityLabel)).toEqual([
      `${SCENARIO.title}, 12:00, Delayed, 1.0×, Completed, score 75`,
      `${SCENARIO.title}, 12:00, Simultaneous, 1.0×, Abandoned, no score`,
      `${SCENARIO.title}, 12:00, Delayed, 0.8×, Completed · retry, no score`,
    ]);
  });

  it('loads the next page near the end of the first 30 rows', async () => {
    const sessions = Array.from({ length: 35 }, (_, index) =>
      createSession({ daysAgo: index, scenarioTitle: `Session ${index + 1}` }),
    );
    await launchApp({ sessions });
    await openTab('History');

    await scrollList(2100);
    await scrollList(2600);

    expect(getButton(/^Session 35, /)).toBeOnTheScreen();
  });
});

describe('Session detail', () => {
  it('colours the words of every attempt', async () => {
    const attempts = ['je voudrais', 'je voudrais café'].map((text) =>
      createAttempt(FIRST_USER_LINE, text),
    );
    await launchApp({ sessions: [createSession({ attempts })] });

    await openNewestSession();

    const { good, missed } = colors;
    expect(getWordStyles('color')).toEqual([good, good, missed, missed, good, good, missed, good]);
  });

  it('shows what was heard', async () => {
    await launchApp({ sessions: [createScoredSession('je voudrais du thé')] });

    await openNewestSession();

    expect(screen.getByText('Heard: je voudrais du thé')).toBeOnTheScreen();
  });

  it('opens a session whose scenario was removed', async () => {
    const attempts = [{ lineId: 'removed_01', lineText: 'Adieu.' }];
    await launchApp({
      sessions: [createSession({ scenarioId: 'removed', scenarioTitle: 'Disparu', attempts })],
    });

    await openNewestSession();

    expect(getHeading('Disparu')).toBeOnTheScreen();
    expect(screen.getByLabelText('Adieu.')).toBeOnTheScreen();
  });

  it('returns to History after Delete', async () => {
    await launchApp({ sessions: [createSession()] });
    await openNewestSession();

    await pressButton('Delete');
    await pressButton('Delete session');

    expect(getHeading('No sessions yet')).toBeOnTheScreen();
  });
});

describe('Delete confirmation', () => {
  beforeEach(async () => {
    services = await launchApp({ sessions: [createSession()] });
    await openTab('History');
    await pressButton(`Delete ${SCENARIO.title}`);
  });

  it('keeps the session on Cancel', async () => {
    await pressButton('Cancel');

    expect(querySessionRows()).toHaveLength(1);
  });

  it('says when the deletion fails', async () => {
    services.databaseDriver.setWritesFailing(true);

    await pressButton('Delete session');

    expect(screen.getByText(/Couldn't delete/)).toBeOnTheScreen();
  });

  describeOnAndroid('Android back', () => {
    it('closes the confirmation first', async () => {
      await pressAndroidBack();

      expect(queryHeading('Delete this session?')).not.toBeOnTheScreen();
      expect(getTab('History')).toBeSelected();
    });
  });
});

describe.each([
  { tab: 'Scenarios', loadedHeading: 'Job interview' },
  { tab: 'Progress', loadedHeading: 'Finish a session to see progress.' },
  { tab: 'History', loadedHeading: 'No sessions yet' },
] as const)('Loading stored sessions in $tab', ({ tab, loadedHeading }) => {
  it('shows a placeholder until the data arrives', async () => {
    services = createFakeServices();
    delayStatements(services, /FROM sessions/, 100);
    await launchApp({ services });
    await openTab(tab);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(5000);

    expect(getHeading(loadedHeading)).toBeOnTheScreen();
  });

  it('recovers from an error on Retry', async () => {
    const restoreStatements = failStatements(await launchApp());
    await openTab(tab);
    await setAppState('active');
    expect(getHeading(`Couldn't load your ${tab.toLowerCase()}`)).toBeOnTheScreen();
    restoreStatements();

    await pressButton('Retry');

    expect(getHeading(loadedHeading)).toBeOnTheScreen();
  });
});

describe('Tabs that were already open', () => {
  /** Visits each tab and returns whether it shows a completed session that scored 100. */
  async function readTabs(): Promise<Record<string, boolean>> {
    await openTab('Progress');
    const progress = queryHeading('1-day streak') !== null;
    await openTab('History');
    const history = screen.queryByLabelText(/Completed, score 100$/) !== null;
    await openTab('Scenarios');
    const scenarios = screen.queryByLabelText(/Today, best score 100$/) !== null;
    return { scenarios, progress, history };
  }

  async function launchWithOpenTabs(status: 'in_progress' | 'completed'): Promise<void> {
    const attempts = USER_LINES.slice(0, -1).map((line) => createAttempt(line, line.text));
    await launchApp({
      settings: { feedbackEnabled: true },
      sessions: [createSession({ status, attempts })],
    });
    await selectOption('Everyday');
    await readTabs();
  }

  it('are current after a session', async () => {
    await launchWithOpenTabs('in_progress');

    await pressButton('Resume');
    await completeSession();
    await pressButton('Done');

    expect(await readTabs()).toEqual({ scenarios: true, progress: true, history: true });
  });

  it('are current after a delete', async () => {
    await launchWithOpenTabs('completed');

    await openTab('History');
    await pressButton(`Delete ${SCENARIO.title}`);
    await pressButton('Delete session');

    expect(await readTabs()).toEqual({ scenarios: false, progress: false, history: false });
  });

  it('are current after a clear', async () => {
    await launchWithOpenTabs('completed');

    await clearAllHistory();
    await pressButton('Back');

    expect(await readTabs()).toEqual({ scenarios: false, progress: false, history: false });
  });
});
