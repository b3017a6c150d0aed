import type { AudioMode, AudioPlayerOptions } from 'expo-audio';

import { phone } from './phone-state';
import { SimulatedPlayer } from './player.simulator';
import { respondLater } from './respond-later';

export const audioSimulator = {
  players: [] as SimulatedPlayer[],

  reset() {
    this.players = [];
  },

  get isAudible() {
    return this.players.some((player) => !player.paused);
  },

  get latestPlayer() {
    const player = this.players.at(-1);
    if (!player) throw new Error('No native player has been created');
    return player;
  },
};

/** Follows AudioModule.swift and AudioModule.kt in expo-audio. */
export const audioModule = {
  createAudioPlayer(_source: null, options: AudioPlayerOptions) {
    const player = new SimulatedPlayer(options);
    audioSimulator.players.push(player);
    return player;
  },

  async setAudioModeAsync({ allowsRecording, playsInSilentMode }: Partial<AudioMode>) {
    phone.sessionChangeCount += 1;
    if (phone.os === 'android') {
      phone.isSpeakerphoneOn = true;
      return;
    }
    const audibleCategory = allowsRecording ? 'playAndRecord' : 'playback';
    const category = playsInSilentMode ? audibleCategory : 'soloAmbient';
    phone.session = { category, categoryOptions: [], mode: 'default' };
  },

  setIsAudioActiveAsync: (isActive: boolean) =>
    respondLater(() => {
      if (phone.os === 'ios' && phone.isCallActive) throw new Error('Audio session is in use');
      phone.sessionChangeCount += 1;
      phone.isSessionActive = isActive;
    }),
};
