import { screen } from '@testing-library/react-native';

import type { Settings } from '@/domain/settings/settings';
import { loadSettings } from '@/services/database/settings.queries';
import {
  clearAllHistory,
  openCharts,
  openTab,
  pressButton,
  scrollList,
  typeClearConfirmation,
} from '@/test/app/actions';
import { getButton, getHeading, querySessionRows } from '@/test/app/elements';
import { createScoredSession, SCENARIO, USER_LINES } from '@/test/app/fixtures';
import { launchApp, openStoredDatabase, relaunchApp, renderApp } from '@/test/app/launch';
import {
  advanceToResult,
  completeSession,
  launchAtUserLine,
  startPractice,
} from '@/test/app/practice';
import { countRows, selectRows } from '@/test/database/test-database';
import type { FakeServices } from '@/test/fakes';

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
