import { io, type Socket } from 'socket.io-client';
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

/** Opens a socket that reconnects with exponential backoff until it is disconnected. */
export function openSocket(token: string): Socket<ServerEvents, Record<string, never>> {
  const [origin, basePath] = splitApiUrl();
  return io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    reconnectionDelayMax: 30_000,
    forceNew: true,
  });
}

/** Socket.IO reads a path in its URL as a namespace, so a base path goes in the `path` option. */
function splitApiUrl(): [origin: string, basePath: string] {
  const { origin, pathname } = new URL(getApiUrl('/'));
  return [origin, pathname.slice(0, -1)];
}
