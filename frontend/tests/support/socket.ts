import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import type { ServerEvents } from '../../src/shared/api/socket';

const openSockets = new Set<FakeSocket>();

class FakeSocket extends EventEmitter {
  active = true;
  connect = jest.fn();

  constructor(readonly auth: object) {
    super();
  }

  override off() {
    return this.removeAllListeners();
  }

  disconnect() {
    openSockets.delete(this);
  }
}

/** Replaces `io` from socket.io-client. */
export function createSocket(_url: string, { auth }: { auth: object }) {
  const socket = new FakeSocket(auth);
  openSockets.add(socket);
  return socket;
}

export function getOpenSockets() {
  return [...openSockets];
}

/** Delivers a server event to an app that was started with `renderApp`. */
export async function emitSocketEvent(name: keyof ServerEvents | 'connect', patientId?: string) {
  await act(async () => openSockets.forEach((socket) => socket.emit(name, { patientId })));
}
