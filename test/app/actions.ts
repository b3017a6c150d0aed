import Slider from '@react-native-community/slider';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { CATEGORY_STYLES } from '@/constants/labels';

import {
  createRowPattern,
  getButton,
  getFeedbackSwitch,
  getOption,
  getTab,
  querySessionRows,
} from './elements';
import { SCENARIO } from './fixtures';

/** Unlike `fireEventAsync`, it does not await a promise that the handler returns. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = getButton(name);
  await act(async () => void fireEvent.press(button));
}

export async function selectOption(name: string): Promise<void> {
  await fireEventAsync.press(getOption(name));
}

export async function toggleFeedback(): Promise<void> {
  await fireEventAsync.press(getFeedbackSwitch());
}

export async function slideSpeed(speed: number): Promise<void> {
  await fireEventAsync(screen.UNSAFE_getByType(Slider), 'valueChange', speed);
}

export async function openTab(name: 'Scenarios' | 'Progress' | 'History'): Promise<void> {
  await fireEventAsync.press(getTab(name));
}

/** Opens Progress and sends the layout event that the charts wait for. */
export async function openCharts(): Promise<void> {
  await openTab('Progress');
  for (const container of screen.getAllByTestId('chart-container')) {
    await fireEventAsync(container, 'layout', { nativeEvent: { layout: { width: 340 } } });
  }
}

export async function openScenario(): Promise<void> {
  await selectOption(CATEGORY_STYLES[SCENARIO.category].label);
  await pressButton(createRowPattern(SCENARIO));
}

export async function openNewestSession(): Promise<void> {
  await openTab('History');
  await fireEventAsync.press(querySessionRows()[0]!);
}

/** Opens Settings and its "Clear all history" dialog, then types `text`. */
export async function typeClearConfirmation(text: string): Promise<void> {
  await pressButton('Settings');
  await pressButton('Clear all history');
  await fireEventAsync.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

export async function clearAllHistory(): Promise<void> {
  await typeClearConfirmation('DELETE');
  await pressButton('Clear');
}

/** Scrolls the vertical list of the tab that was opened last. In tests each row is 100 high. */
export async function scrollList(offset: number): Promise<void> {
  const list = screen.UNSAFE_getAllByType(ScrollView).findLast((view) => !view.props.horizontal);
  await fireEventAsync.scroll(list!, { nativeEvent: { contentOffset: { x: 0, y: offset } } });
}
