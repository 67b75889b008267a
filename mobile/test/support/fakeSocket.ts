import { EventEmitter } from 'node:events';

/** The client socket as Socket.IO documents it, with methods that play the server's side. */
class FakeSocket {
  active = false;
  connected = false;
  /** The events that the app sent. */
  emit = jest.fn();
  private events = new EventEmitter();

  constructor(private options) {}

  on(name, listener) {
    this.events.on(name, listener);
  }

  connect() {
    this.active = true;
  }

  disconnect() {
    this.close('io client disconnect');
  }

  /** Returns the token of the handshake. */
  acceptHandshake() {
    const token = this.readHandshakeToken();
    this.connected = true;
    this.events.emit('connect');
    return token;
  }

  refuseHandshake(message = 'UNAUTHENTICATED') {
    this.readHandshakeToken();
    this.active = false;
    this.events.emit('connect_error', new Error(message));
  }

  close(reason = 'transport close') {
    const wasConnected = this.connected;
    this.connected = false;
    this.active = !reason.startsWith('io ');
    if (wasConnected) this.events.emit('disconnect', reason);
  }

  receiveEvent(name, payload) {
    this.events.emit(name, payload);
  }

  private readHandshakeToken() {
    if (!this.active) throw new Error('The socket is not connecting');
    let token;
    this.options.auth((auth) => (token = auth.token));
    return token;
  }
}

let latestSocket: FakeSocket;

export function createFakeSocket(_url, options) {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getSocket() {
  return latestSocket;
}
