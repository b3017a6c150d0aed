import { screen } from '@testing-library/react-native';

import { findWordClip } from '@/domain/catalog/clips';
import { pressButton } from '@/test/app/actions';
import { getButton, getHeading, queryButton } from '@/test/app/elements';
import {
  createAttempt,
  createScoredSession,
  FIRST_USER_LINE,
  SCENARIO,
  USER_LINES,
} from '@/test/app/fixtures';
import { advanceToResult, getLinePosition, launchAtSummary } from '@/test/app/practice';
import type { FakeServices } from '@/test/fakes';

const CAFE_RANGE = findWordClip(SCENARIO.id, 'café')!.range;

let services: FakeServices;

describe('Session summary', () => {
  it('has nothing to retry after a perfect session', async () => {
    await launchAtSummary();

    expect(getHeading('No weak words')).toBeOnTheScreen();
    expect(queryButton('Retry weak lines')).not.toBeOnTheScreen();
  });

  it('marks a new best score', async () => {
    await launchAtSummary({ sessions: [createScoredSession('je voudrais café', 1)] });

    expect(screen.getByText('New best')).toBeOnTheScreen();
  });

  it('shows the best score when it is not beaten', async () => {
    await launchAtSummary({ sessions: [createScoredSession('je voudrais un café', 1)] });

    expect(screen.getByText('Your best is 100.')).toBeOnTheScreen();
  });

  it('says why a partly scored session is not a best', async () => {
    await launchAtSummary({ attempts: [createAttempt(FIRST_USER_LINE)] });

    expect(screen.getByText(/Some lines had no score/)).toBeOnTheScreen();
  });

  it('links to Settings after an unscored session', async () => {
    await launchAtSummary({ settings: { feedbackEnabled: false } });

    await pressButton('Open Settings');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  it('lists at most five weak words', async () => {
    await launchAtSummary({ attempts: USER_LINES.map((line) => createAttempt(line, '')) });

    expect(screen.getAllByRole('button', { name: /^Play / })).toHaveLength(5);
  });
});

describe('Session summary with one line that scored 50', () => {
  beforeEach(async () => {
    services = await launchAtSummary({ attempts: [createAttempt(FIRST_USER_LINE, 'je voudrais')] });
  });

  it('shows the average score', () => {
    const expectedScore = Math.round(100 - 50 / USER_LINES.length);

    expect(screen.getByRole('img', { name: `Score ${expectedScore}` })).toBeOnTheScreen();
  });

  it('plays a weak word', async () => {
    await pressButton('Play café');

    expect(services.audioPlayer.requests.at(-1)?.range).toEqual(CAFE_RANGE);
  });

  it('retries only that line', async () => {
    await pressButton('Retry weak lines');

    expect(getLinePosition()).toHaveTextContent('Line 1 of 1');
    expect(services.audioPlayer.latestLine).toBe(FIRST_USER_LINE);
  });

  it('does not count the retry as a best', async () => {
    await pressButton('Retry weak lines');
    await advanceToResult(services);

    await pressButton('Finish');

    expect(screen.getByText(/Retries don't count/)).toBeOnTheScreen();
  });
});

describe('Shorten the delay', () => {
  async function openSettings(): Promise<void> {
    await pressButton('Done');
    await pressButton('Settings');
  }

  it('shortens the default delay with one tap', async () => {
    await launchAtSummary();

    await pressButton('Set delay to 2.5 s');
    await openSettings();

    expect(screen.getByLabelText('Delay 2.5 seconds')).toBeOnTheScreen();
  });

  it('changes nothing by itself', async () => {
    await launchAtSummary();

    await openSettings();

    expect(screen.getByLabelText('Delay 3 seconds')).toBeOnTheScreen();
  });

  it('offers a higher speed from a delay of 1 s', async () => {
    await launchAtSummary({ settings: { delaySec: 1 } });

    expect(getButton('Set speed to 1.1×')).toBeOnTheScreen();
  });
});
