import {nanoid} from 'nanoid';
import type {PushChannel, PushEvent, PushHandler} from './PushChannel';

type Happening = 'message' | 'open';

/** A channel with no service behind it: a made-up token, and the events given to `emit`. */
export class LocalPushChannel implements PushChannel {
  permitted = true;

  private readonly token = `local-${nanoid()}`;
  private readonly handlers = {
    message: new Set<PushHandler>(),
    open: new Set<PushHandler>(),
  };

  async requestPermission() {
    return this.permitted;
  }

  async getToken() {
    return this.token;
  }

  onMessage(handler: PushHandler) {
    return this.on('message', handler);
  }

  onOpen(handler: PushHandler) {
    return this.on('open', handler);
  }

  emit(happening: Happening, event: PushEvent) {
    this.handlers[happening].forEach(handler => handler(event));
  }

  private on(happening: Happening, handler: PushHandler): () => void {
    this.handlers[happening].add(handler);
    return () => this.handlers[happening].delete(handler);
  }
}
