import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PracticePlan } from '@/domain/practice/practice-plan';
import type { PracticeOptions } from '@/domain/settings/settings';

export type TabParamList = {
  Scenarios: undefined;
  Progress: undefined;
  History: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScenarioDetail: { scenarioId: string };
  Practice: PracticePlan;
  /** `options` are the session's final ones, which a retry keeps. */
  SessionSummary: { sessionId: string; options: PracticeOptions };
  SessionDetail: { sessionId: string };
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type TabScreenProps = BottomTabScreenProps<TabParamList>;
