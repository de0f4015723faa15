import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import type { ServerEvents } from '../../src/shared/api/socket';

const openSockets = new Set<FakeSocket>();

class FakeSocket extends EventEmitter {
  active = true;

  override off() {
    return this.removeAllListeners();
  }

  disconnect() {
    openSockets.delete(this);
  }
}

/** Replaces `io` from socket.io-client. */
export function createSocket() {
  const socket = new FakeSocket();
  openSockets.add(socket);
  return socket;
}

export function getOpenSocketCount() {
  return openSockets.size;
}

/** Delivers a server event to an app that was started with `renderApp`. */
export async function emitSocketEvent(name: keyof ServerEvents | 'connect', patientId?: string) {
  await act(async () => openSockets.forEach((socket) => socket.emit(name, { patientId })));
}
