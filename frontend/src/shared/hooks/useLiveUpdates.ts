import { useEffect } from 'react';
import { sendRequest } from '../api/client';
import {
  evictPatientQueries,
  invalidateListQueries,
  invalidatePatientQueries,
  queryClient,
} from '../api/queryClient';
import { getQueryPatientId, hasScope, queryKeys } from '../api/queryKeys';
import { closeSocket, openSocket } from '../api/socket';
import { scheduleThreadRefetch } from '../offline/threadCache';
import { useIsAppActive } from '../stores/activity';
import { useConnectivityStore } from '../stores/connectivity';
import { useSessionStore } from '../stores/session';

const REFUSED_SOCKET_RETRY_MS = 15_000;

function getCachedPatientIds(): string[] {
  const queries = queryClient.getQueryCache().getAll();
  return [...new Set(queries.flatMap((query) => getQueryPatientId(query) ?? []))];
}

/** Drops the cached data of the patients who have been handed over to someone else. */
async function evictUnassignedPatients(patientIds: string[]): Promise<void> {
  if (patientIds.length === 0 || useSessionStore.getState().session?.role === 'patient') return;
  try {
    const access = await sendRequest('post', '/me/patient-access', { body: { patientIds } });
    patientIds.filter((id) => !access.patientIds.includes(id)).forEach(evictPatientQueries);
  } catch {
    // The check runs again when the socket next connects.
  }
}

/** Any event may have been missed while the socket was closed. */
function handleConnect(): void {
  void queryClient.invalidateQueries({ predicate: (query) => !hasScope(query, 'public') });
  void evictUnassignedPatients(getCachedPatientIds());
}

function handlePatientUpdate({ patientId }: { patientId: string }): void {
  void invalidatePatientQueries(patientId);
  void evictUnassignedPatients(getCachedPatientIds().filter((id) => id === patientId));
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
    socket.on('patient:update', handlePatientUpdate);

    return () => {
      clearTimeout(retryTimer);
      closeSocket(socket);
    };
  }, [token, isConnected, isAppActive]);
}
