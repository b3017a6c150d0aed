import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { CurrentLine } from '@/components/practice/CurrentLine';
import { LiveWords } from '@/components/practice/LiveWords';
import { Ring } from '@/components/ui';
import { colors } from '@/constants/theme';
import { getScenarioLines, SCENARIOS } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import { findWordClip } from '@/domain/catalog/clips';
import { pressButton } from '@/test/app/actions';
import { advanceTime } from '@/test/app/clock';
import { getButton, getWordStyles, queryButton, type TestElement } from '@/test/app/elements';
import { createSession, FIRST_USER_LINE, SCENARIO } from '@/test/app/fixtures';
import { launchApp, relaunchApp } from '@/test/app/launch';
import {
  advanceToCapture,
  advanceToResult,
  launchAtSummary,
  launchAtUserLine,
} from '@/test/app/practice';
import { listHostElements, trackRenders } from '@/test/app/render-tracker';
import type { FakeServices } from '@/test/fakes';

const SECOND_WORD = FIRST_USER_LINE.displayWords[1]!;
const SECOND_WORD_MIDDLE_MS = (SECOND_WORD.startMs + SECOND_WORD.endMs) / 2;

let services: FakeServices;

describe('Follow the voice', () => {
  function countLiaisons(line: Line): number {
    return line.displayWords.filter((word) => word.hasLiaison).length;
  }

  it.each([0.5, 1.5])('lights the words spoken so far at speed %d', async (speed) => {
    await launchAtUserLine({ settings: { speed } });

    await advanceTime(SECOND_WORD_MIDDLE_MS / speed);

    const { foreground, secondary } = colors;
    expect(getWordStyles('color')).toEqual([foreground, foreground, secondary, secondary]);
  });

  it('draws an arc for each liaison', async () => {
    const allLines = SCENARIOS.flatMap(({ id }) => getScenarioLines(id));
    const line = allLines.find((candidate) => candidate.order > 1 && countLiaisons(candidate) > 1)!;
    const { scenarioId, order } = line;
    await launchApp({
      sessions: [
        createSession({ scenarioId, status: 'in_progress', attempts: [{ lineOrder: order - 1 }] }),
      ],
    });

    await pressButton('Resume');

    expect(screen.getAllByTestId('liaison-arc')).toHaveLength(countLiaisons(line));
  });
});

describe('Hide the text', () => {
  it('hides every second word after one press', async () => {
    await launchAtUserLine();

    await pressButton('Text shown');

    expect(screen.getByLabelText('Je … un …')).toBeOnTheScreen();
  });

  it('keeps the shape of the words when all are hidden', async () => {
    await launchAtUserLine({ settings: { textVisibility: 'partial' } });

    await pressButton('Text partly hidden');

    expect(getWordStyles('opacity')).toEqual([0, 0, 0, 0]);
  });

  it('is remembered after a relaunch', async () => {
    services = await launchAtUserLine();
    await pressButton('Text shown');

    await relaunchApp(services);
    await pressButton('Review');

    expect(getButton('Text partly hidden')).toBeOnTheScreen();
  });

  it('shows the text only while it is held', async () => {
    await launchAtUserLine({ settings: { textVisibility: 'hidden' } });

    await fireEventAsync(getButton('Hidden text'), 'pressIn');
    expect(getWordStyles('opacity')).not.toContain(0);

    await fireEventAsync(getButton(FIRST_USER_LINE.text), 'pressOut');
    expect(getWordStyles('opacity')).toEqual([0, 0, 0, 0]);
  });

  it('reveals the text when an unscored turn ends', async () => {
    await launchAtUserLine({
      settings: { textVisibility: 'hidden', feedbackEnabled: false, advance: 'manual' },
    });

    await advanceTime(10_000);

    expect(getWordStyles('opacity')).not.toContain(0);
  });
});

describe('Hear yourself in manual mode', () => {
  beforeEach(async () => {
    services = await launchAtUserLine({ settings: { advance: 'manual', delaySec: 1 } });
    await advanceToResult(services);
  });

  it('plays the line on "Model"', async () => {
    await pressButton('Model');

    expect(services.audioPlayer.isPlaying).toBe(true);
    expect(services.audioPlayer.requests.at(-1)?.line).toBe(FIRST_USER_LINE);
  });

  it('plays the recording on "My voice"', async () => {
    await pressButton('My voice');

    expect(services.audioPlayer.requests.at(-1)?.uri).toContain('/cache/recordings/');
  });

  it('plays a tapped word', async () => {
    await pressButton('voudrais, good');

    expect(services.audioPlayer.requests.at(-1)?.range).toEqual(
      findWordClip(SCENARIO.id, 'voudrais')!.range,
    );
  });

  it('plays the next line when Next interrupts the recording', async () => {
    await pressButton('My voice');

    await pressButton('Next');
    await advanceTime(100);

    expect(services.audioPlayer.isPlaying).toBe(true);
    expect(services.audioPlayer.requests.at(-1)?.line?.order).toBe(3);
  });

  it('deletes the recording on leaving Practice', async () => {
    await pressButton('Exit practice');
    expect(services.recognizer.hasRecording).toBe(true);

    await pressButton('End session');

    expect(services.recognizer.hasRecording).toBe(false);
  });

  it('deletes the recording of a killed app at launch', async () => {
    expect(services.recognizer.hasRecording).toBe(true);

    await relaunchApp(services);

    expect(services.recognizer.hasRecording).toBe(false);
  });
});

describe('Hear yourself with auto-advance', () => {
  it('is offered only once the result is paused', async () => {
    await advanceToResult(await launchAtUserLine());
    expect(queryButton('My voice')).not.toBeOnTheScreen();

    await pressButton('Pause');

    expect(getButton('My voice')).toBeOnTheScreen();
  });

  it('deletes the recording when the session completes', async () => {
    const { recognizer } = await launchAtSummary();

    expect(recognizer).toMatchObject({ startCount: 1, hasRecording: false });
  });
});

describe('Rendering', () => {
  function expectOnlyWithin(renderedElements: TestElement[], container: TestElement): void {
    const allowedElements = listHostElements(container);
    const otherElements = renderedElements.filter((element) => !allowedElements.includes(element));
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(otherElements.map((element) => element.type)).toEqual([]);
  }

  beforeEach(async () => {
    services = await launchAtUserLine();
    services.recognizer.setScript({ transcript: '' });
    // The tab navigator renders once more shortly after it mounts.
    await advanceTime(100);
  });

  it('re-renders only the line for position updates', async () => {
    const renderedElements = await trackRenders(() => advanceTime(SECOND_WORD_MIDDLE_MS));

    expectOnlyWithin(renderedElements, screen.UNSAFE_getByType(CurrentLine));
  });

  it('re-renders only the live words for a partial result', async () => {
    await advanceToCapture(services);

    const renderedElements = await trackRenders(async () => {
      await act(async () => services.recognizer.emitPartial([{ w: 'je', confidence: 0.9 }]));
    });

    expectOnlyWithin(renderedElements, screen.UNSAFE_getByType(LiveWords));
  });

  it('empties the countdown ring without a render', async () => {
    await advanceToCapture(services);

    const renderedElements = await trackRenders(() => advanceTime(1500));

    expect(screen.UNSAFE_getByType(Ring).props.fraction.get()).toBeCloseTo(0.5, 1);
    expect(renderedElements.map((element) => element.type)).toEqual([]);
  });
});
