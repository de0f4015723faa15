import { createNavigationContainerRef, StackActions, useRoute } from '@react-navigation/native';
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

/** Identifies the record that a route shows, by the ids among its `params`. */
export function getRecordKey(params: object = {}): string {
  return Object.entries(params)
    .filter(([name]) => name.endsWith('Id'))
    .join();
}

/**
 * Opens a record's screen unless it is focused. Unlike `navigate`, it does not replace another
 * record on the same screen, which would discard that record's unsaved input.
 */
export function pushRecordScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name] & object,
): void {
  const route = navigationRef.getCurrentRoute();
  const isFocused = route?.name === name && getRecordKey(route.params) === getRecordKey(params);
  if (!isFocused) navigationRef.dispatch(StackActions.push(name, params));
}

/** Closes the stack screens and selects a tab. */
export function navigateToTab<Name extends keyof TabParamList>(
  screen: Name,
  params?: TabParamList[Name],
): void {
  navigationRef.navigate('Tabs', { screen, params } as RootStackParamList['Tabs'], { pop: true });
}
