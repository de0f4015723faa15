import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { getApiUrl } from './client';

type PatientEventListener = (event: { patientId: string }) => void;

/** Events carry ids only. The content is fetched through an audited route. */
export interface ServerEvents {
  'message:new': PatientEventListener;
  'message:read': PatientEventListener;
  'thread:update': PatientEventListener;
  'update:new': PatientEventListener;
  'patient:update': PatientEventListener;
}

interface ClientEvents {
  'thread:join': PatientEventListener;
  'thread:leave': PatientEventListener;
}

type ApiSocket = Socket<ServerEvents, ClientEvents>;

/** Holds the socket while it is connected. Rooms have to be joined again after each connect. */
export const useSocketStore = create<{ socket: ApiSocket | null }>(() => ({ socket: null }));

/** Opens a socket that reconnects with exponential backoff until `closeSocket`. */
export function openSocket(token: string): ApiSocket {
  const [origin, basePath] = splitApiUrl();
  const socket: ApiSocket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    reconnectionDelayMax: 30_000,
    forceNew: true,
  });
  socket.on('connect', () => useSocketStore.setState({ socket }));
  socket.on('disconnect', () => useSocketStore.setState({ socket: null }));
  return socket;
}

export function closeSocket(socket: ApiSocket): void {
  socket.off().disconnect();
  useSocketStore.setState({ socket: null });
}

/** Socket.IO reads a path in its URL as a namespace, so a base path goes in the `path` option. */
function splitApiUrl(): [origin: string, basePath: string] {
  const { origin, pathname } = new URL(getApiUrl('/'));
  return [origin, pathname.slice(0, -1)];
}
