import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Settings: undefined;
};

export type PaywallReason = 'upgrade' | 'free_limit_reached' | 'daily_limit_reached';

export type RootParamList = {
  SignInEmail: undefined;
  SignInCode: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Also shows a council that ended without a verdict. */
  Running: { councilId: string };
  Verdict: { councilId: string };
  Paywall: { reason: PaywallReason };
  SharedVerdict: { token: string };
};

export type RootNavigation = StackNavigationProp<RootParamList>;
export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<
  RootParamList,
  Name
>;
