import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Schemas } from '../../shared/api/types';
import { useMarkUpdatesReadMutation } from '../../shared/hooks/updates';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useIsAppActive } from '../../shared/stores/activity';

/**
 * Marks the loaded `updates` as read while the patient can see the screen. Returns the ids that
 * were unread during this visit, so that their marks stay until the screen is closed.
 */
export function useNewUpdateIds(
  patientId: string,
  updates: Schemas['UpdateResponse'][] | undefined,
): ReadonlySet<string> {
  const { mutate: markRead } = useMarkUpdatesReadMutation(patientId);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());

  const unreadIds = updates?.filter(({ readAt }) => readAt === null).map(({ id }) => id) ?? [];
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  // A string, so that the effect depends on the ids and not on the array's identity.
  const unreadKey = unreadIds.join();
  useEffect(() => {
    if (unreadKey !== '' && isFocused && isAppActive && isOnline) markRead(unreadKey.split(','));
  }, [unreadKey, isFocused, isAppActive, isOnline, markRead]);

  return newIds;
}
