import { EventEmitter } from 'node:events';

type AckHandler = (event: string, payload: Record<string, unknown>) => unknown;

/** Stands in for a socket.io-client socket. A test plays the server with `emit` and `handleEvent`. */
export class FakeSocket extends EventEmitter {
  connected = false;
  active = true;
  connect = jest.fn(() => this);
  /** Returns the acknowledgement of a client event, or a promise of it. */
  handleEvent = jest.fn<unknown, Parameters<AckHandler>>(() => ({}));

  disconnect() {
    this.closeConnection('io client disconnect');
    return this;
  }

  timeout(timeoutMs: number) {
    return {
      emitWithAck: (...parameters: Parameters<AckHandler>) =>
        new Promise((resolve, reject) => {
          const timer = setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
          void Promise.resolve(this.handleEvent(...parameters)).then((ack) => {
            clearTimeout(timer);
            resolve(ack);
          });
        }),
    };
  }

  completeHandshake() {
    this.connected = true;
    this.emit('session:ready');
  }

  closeConnection(reason = 'transport close') {
    this.connected = false;
    this.emit('disconnect', reason);
  }
}

let latestSocket: FakeSocket | undefined;

export const io = jest.fn(() => (latestSocket = new FakeSocket()));

export function getLatestSocket(): FakeSocket {
  if (!latestSocket) throw new Error('io() has not been called.');
  return latestSocket;
}
