import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PracticePlan } from '@/domain/practice/practice-plan';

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
  SessionSummary: { sessionId: string };
  SessionDetail: { sessionId: string };
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type TabScreenProps = BottomTabScreenProps<TabParamList>;
