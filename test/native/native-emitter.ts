import { EventEmitter } from 'node:events';

/** Like an Expo module, it delivers each event in a later task. */
export class NativeEmitter {
  private readonly emitter = new EventEmitter();

  addListener<Payload>(eventName: string, listener: (payload: Payload) => void) {
    this.emitter.on(`native:${eventName}`, listener);
    return { remove: () => void this.emitter.off(`native:${eventName}`, listener) };
  }

  emit(eventName: string, payload: unknown = null): void {
    // The prefix stops Node from throwing on an `error` event that has no listener.
    setTimeout(() => this.emitter.emit(`native:${eventName}`, payload));
  }

  removeAllListeners(): void {
    this.emitter.removeAllListeners();
  }
}
