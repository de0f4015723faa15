import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { create } from 'zustand';

/** The number of open sheets by the key of the route that renders them. */
const useOpenSheetStore = create<Record<string, number>>(() => ({}));

function changeSheetCount(routeKey: string, difference: number): void {
  useOpenSheetStore.setState((counts) => ({ [routeKey]: (counts[routeKey] ?? 0) + difference }));
}

/** Counts the calling sheet as open on its screen until it unmounts. */
export function useRegisterOpenSheet(): void {
  const routeKey = use(NavigationRouteContext)?.key;
  useEffect(() => {
    if (routeKey === undefined) return;
    changeSheetCount(routeKey, 1);
    return () => changeSheetCount(routeKey, -1);
  }, [routeKey]);
}

export function useHasOpenSheet(routeKey: string): boolean {
  return useOpenSheetStore((counts) => (counts[routeKey] ?? 0) > 0);
}
