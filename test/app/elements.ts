import { screen } from '@testing-library/react-native';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Scenario } from '@/domain/catalog/catalog.types';

export type TestElement = ReturnType<typeof screen.getByRole>;

export function getButton(name: string | RegExp): TestElement {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp): TestElement | null {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: string | RegExp): TestElement {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: string | RegExp): TestElement | null {
  return screen.queryByRole('heading', { name });
}

export function getOption(name: string): TestElement {
  return screen.getByRole('radio', { name });
}

export function getTab(name: string): TestElement {
  return screen.getByRole('tab', { name });
}

export function getFeedbackSwitch(): TestElement {
  return screen.getByRole('switch', { name: 'Pronunciation feedback' });
}

/** Matches the label of the scenario's row in Scenarios. */
export function createRowPattern({ title, level }: Scenario): RegExp {
  return new RegExp(`^${title.replace(/[^\p{L}]/gu, '.')}, ${level}, `);
}

/** Returns History's rows, whose labels have the session's time after its title. */
export function querySessionRows(): TestElement[] {
  return screen.queryAllByLabelText(/, \d\d:\d\d, /);
}

/** Returns one style value for each word of the French lines on the screen. */
export function getWordStyles(property: 'color' | 'opacity'): unknown[] {
  return screen
    .getAllByTestId('word')
    .map((word) => StyleSheet.flatten<TextStyle>(word.props.style)[property]);
}
