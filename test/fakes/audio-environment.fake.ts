import { Emitter } from '@/dev/emitter';
import type { AudioEnvironment } from '@/services/audio/audio.types';

export class FakeAudioEnvironment implements AudioEnvironment {
  areHeadphonesConnected = true;
  private readonly interruptions = new Emitter();

  readonly onInterruption = this.interruptions.subscribe;

  get listenerCount(): number {
    return this.interruptions.listenerCount;
  }

  hasHeadphones(): boolean {
    return this.areHeadphonesConnected;
  }

  emitInterruption(cause: 'call' | 'unplug'): void {
    if (cause === 'unplug') this.areHeadphonesConnected = false;
    this.interruptions.emit();
  }
}
