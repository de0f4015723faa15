import { useEffect } from 'react';
import {
  denyUnassignedPatients,
  getCachedPatientIds,
  refreshPatientQueries,
} from '../api/patientAccess';
import {
  canRefetchAutomatically,
  invalidateListQueries,
  invalidatePatientQueries,
  queryClient,
} from '../api/queryClient';
import { hasScope, queryKeys } from '../api/queryKeys';
import { closeSocket, openSocket } from '../api/socket';
import { scheduleThreadRefetch } from '../offline/threadCache';
import { useIsAppActive } from '../stores/activity';
import { useConnectivityStore } from '../stores/connectivity';
import { useSessionStore } from '../stores/session';

const REFUSED_SOCKET_RETRY_MS = 15_000;

/** Any event may have been missed while the socket was closed. */
async function handleConnect(): Promise<void> {
  await denyUnassignedPatients(getCachedPatientIds());
  await queryClient.invalidateQueries({
    predicate: (query) => !hasScope(query, 'public') && canRefetchAutomatically(query),
  });
}

function handleMessageEvent({ patientId }: { patientId: string }): void {
  scheduleThreadRefetch(patientId);
}

/** Unlike the message events, this one also arrives for a thread whose room is not joined. */
function handleThreadUpdate({ patientId }: { patientId: string }): void {
  scheduleThreadRefetch(patientId);
  void invalidateListQueries();
}

/** Keeps a socket open while the app is active, and turns its events into refetches. */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.session?.token);
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (token === undefined || !isConnected || !isAppActive) return;
    const socket = openSocket(token);
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO does not reconnect after the server has refused or closed the connection.
    function handleConnectionLoss(): void {
      if (socket.active) return;
      // If the session was revoked, this request gets the 401 that ends it.
      void queryClient.invalidateQueries({ queryKey: queryKeys.account('me') });
      retryTimer = setTimeout(() => socket.connect(), REFUSED_SOCKET_RETRY_MS);
    }

    socket.on('connect', handleConnect);
    socket.on('connect_error', handleConnectionLoss);
    socket.on('disconnect', handleConnectionLoss);
    socket.on('message:new', handleMessageEvent);
    socket.on('message:read', handleMessageEvent);
    socket.on('thread:update', handleThreadUpdate);
    socket.on('update:new', ({ patientId }) => invalidatePatientQueries(patientId));
    socket.on('patient:update', ({ patientId }) => refreshPatientQueries(patientId));

    return () => {
      clearTimeout(retryTimer);
      closeSocket(socket);
    };
  }, [token, isConnected, isAppActive]);
}
