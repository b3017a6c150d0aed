import { screen } from '@testing-library/react-native';

import { findWordClip } from '@/domain/catalog/clips';
import { openCharts, openTab, pressButton } from '@/test/app/actions';
import { getHeading, queryHeading } from '@/test/app/elements';
import { createScoredSession, createSession, FIRST_USER_LINE, SCENARIO } from '@/test/app/fixtures';
import { launchApp } from '@/test/app/launch';
import { advanceToResult } from '@/test/app/practice';
import type { FakeServices } from '@/test/fakes';

const CAFE_RANGE = findWordClip(SCENARIO.id, 'café')!.range;

let services: FakeServices;

describe('Progress', () => {
  it('summarizes the score chart across gaps', async () => {
    await launchApp({
      sessions: [
        createScoredSession('je', 9),
        createSession({ daysAgo: 4 }),
        createScoredSession('je voudrais café'),
      ],
    });

    await openCharts();

    const name = 'Practice on 3 days of the last 30. Averages from 25 to 75. Today: 75.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('summarizes the minutes chart by week', async () => {
    await launchApp({
      sessions: [
        createSession({ daysAgo: 7, activeMs: 60_000 }),
        createSession({ activeMs: 300_000 }),
      ],
    });

    await openCharts();

    const name = /Week of 28 Dec: 1 minute\. Week of 4 Jan: 5 minutes\.$/;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('counts consecutive days as the streak', async () => {
    await launchApp({ sessions: [3, 1, 0].map((daysAgo) => createSession({ daysAgo })) });

    await openTab('Progress');

    expect(getHeading('2-day streak')).toBeOnTheScreen();
  });

  it('shows the best score of a category', async () => {
    await launchApp({
      sessions: [createScoredSession('je voudrais café', 1), createScoredSession('je')],
    });

    await openTab('Progress');

    expect(screen.getByLabelText('Everyday: best score 75')).toBeOnTheScreen();
  });

  it('explains feedback when no session has a score', async () => {
    await launchApp({ sessions: [createSession()] });

    await openTab('Progress');

    expect(screen.getByText(/Turn on pronunciation feedback/)).toBeOnTheScreen();
  });
});

describe('Words over time', () => {
  beforeEach(async () => {
    services = await launchApp({
      settings: { feedbackEnabled: true },
      sessions: [createScoredSession('je voudrais un', 1)],
    });
    await openTab('Progress');
  });

  it('plays a missed word', async () => {
    await pressButton('Play café');

    expect(services.audioPlayer.requests.at(-1)?.range).toEqual(CAFE_RANGE);
  });

  it('opens manual practice of a line that contains the word', async () => {
    await pressButton('Practise café');

    expect(screen.getByLabelText(FIRST_USER_LINE.text)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Loop this line' })).toBeEnabled();
  });

  it('plays the line when practice interrupts the word', async () => {
    await pressButton('Play café');

    await pressButton('Practise café');

    expect(services.audioPlayer.isPlaying).toBe(true);
    expect(services.audioPlayer.requests.at(-1)?.line).toBe(FIRST_USER_LINE);
  });

  it('drops the word once it is said well', async () => {
    await pressButton('Practise café');
    await advanceToResult(services);
    await pressButton('Finish');
    await pressButton('Done');

    await openTab('Progress');

    expect(getHeading('Best by category')).toBeOnTheScreen();
    expect(queryHeading('Words to work on')).not.toBeOnTheScreen();
  });
});
