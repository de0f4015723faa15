import { createNavigationContainerRef, useRoute } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { RootStackParamList, TabParamList } from '../app/routes';

type ScreenParamList = RootStackParamList & TabParamList;

/** What a feature's `routes.ts` contributes to the navigators. */
export interface FeatureRoutes {
  tabs?: Partial<Record<keyof TabParamList, ComponentType>>;
  /** Stack screens for patients. A screen for both roles goes in `staff` too. */
  patient?: Partial<Record<keyof RootStackParamList, ComponentType>>;
  staff?: Partial<Record<keyof RootStackParamList, ComponentType>>;
}

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** The params of the enclosing screen: `useRouteParams<'Thread'>()`. */
export function useRouteParams<Name extends keyof ScreenParamList>(): ScreenParamList[Name] {
  return useRoute().params as ScreenParamList[Name];
}

/** Closes the stack screens and selects a tab. */
export function navigateToTab<Name extends keyof TabParamList>(
  screen: Name,
  params?: TabParamList[Name],
): void {
  navigationRef.navigate('Tabs', { screen, params } as RootStackParamList['Tabs'], { pop: true });
}
