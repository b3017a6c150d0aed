import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import { CACHE_URI, storage } from './file-system.simulator';
import { NativeEmitter } from './native-emitter';
import { ANDROID_14, IOS_18, phone } from './phone-state';
import { createFinal, createPartial } from './speech-results';

export const MICROPHONE_SETUP_MS = 200;
export const IOS_FINAL_CONFIDENCE = 0.9;
const IOS_SILENCE_TIMEOUT_MS = 3000;

const IOS_DEFAULT_CATEGORY = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'measurement',
};

function getFinalConfidence(): number | undefined {
  if (phone.os === 'ios') return IOS_FINAL_CONFIDENCE;
  return phone.version >= ANDROID_14.version ? -1 : undefined;
}

/**
 * Emits the events of expo-speech-recognition. Their order follows ExpoSpeechRecognizer.swift and
 * ExpoSpeechService.kt; the content and timing of results follow the library's public bug reports.
 */
class SpeechSimulator extends NativeEmitter {
  /** Speech that no final result has covered yet. */
  private pendingText = '';
  private hasEmittedFinal = false;
  private recordingUri: string | null = null;

  start(options: ExpoSpeechRecognitionOptions) {
    this.pendingText = '';
    this.hasEmittedFinal = false;
    this.recordingUri = this.createRecordingUri(options);
    if (phone.os === 'ios') this.startOnIos(options);
    else this.startOnAndroid();
  }

  stop() {
    if (phone.os === 'ios') this.stopOnIos();
    else this.stopOnAndroid();
  }

  /** Emits a partial result for each word of `text`. */
  speak(text: string) {
    for (const word of text.split(' ')) {
      this.pendingText = `${this.pendingText} ${word}`.trim();
      this.emit('result', createPartial(this.getTranscript(), phone.os === 'ios' ? 0 : undefined));
    }
  }

  /** Ends the utterance. iOS 17 starts the next one without a final result. */
  pauseSpeech() {
    if (phone.os === 'android' || phone.version >= IOS_18.version) this.emitFinal();
    this.pendingText = '';
  }

  failWith(error: string) {
    this.emit('error', { error, message: error });
    this.end();
  }

  end() {
    const uri = phone.isMicrophoneOpen ? this.recordingUri : null;
    if (uri) storage.files.set(uri, 'voice');
    phone.isMicrophoneOpen = false;
    this.emit('audioend', { uri });
    this.emit('end');
  }

  private startOnIos({ continuous, iosCategory }: ExpoSpeechRecognitionOptions) {
    phone.session = { ...IOS_DEFAULT_CATEGORY, ...iosCategory };
    // An abort does not cancel the set-up.
    setTimeout(() => {
      phone.isSessionActive = true;
      phone.isMicrophoneOpen = true;
      this.emit('start');
      this.emit('audiostart', { uri: this.recordingUri });
      if (!continuous) setTimeout(() => this.stop(), IOS_SILENCE_TIMEOUT_MS);
    }, MICROPHONE_SETUP_MS);
  }

  private startOnAndroid() {
    phone.isMicrophoneOpen = true;
    this.emit('audiostart', { uri: this.recordingUri });
    if (!phone.isFrenchInstalled) return this.failWith('language-not-supported');
    setTimeout(() => phone.isMicrophoneOpen && this.emit('start'), MICROPHONE_SETUP_MS);
  }

  private stopOnIos() {
    if (this.pendingText === '' && !this.hasEmittedFinal) return this.failWith('no-speech');
    this.emitFinal();
    this.end();
  }

  private stopOnAndroid() {
    if (!phone.isMicrophoneOpen) return;
    if (this.pendingText !== '') return this.failWith('client');
    if (!this.hasEmittedFinal) this.emit('nomatch');
    // Both `onSegmentResults` and `onEndOfSegmentedSession` tear the recognizer down.
    this.end();
    this.end();
  }

  private emitFinal() {
    this.emit('result', createFinal(this.getTranscript(), getFinalConfidence()));
    this.hasEmittedFinal = true;
  }

  private getTranscript() {
    const hasLeadingSpace = phone.os === 'ios' && this.hasEmittedFinal && this.pendingText !== '';
    return hasLeadingSpace ? ` ${this.pendingText}` : this.pendingText;
  }

  private createRecordingUri({ recordingOptions }: ExpoSpeechRecognitionOptions) {
    if (!recordingOptions?.persist) return null;
    const { outputDirectory = CACHE_URI } = recordingOptions;
    if (phone.os === 'ios') storage.directories.add(outputDirectory);
    if (!storage.directories.has(outputDirectory)) return null;
    return `${outputDirectory}/recording_${Date.now()}.wav`;
  }
}

export const speechSimulator = new SpeechSimulator();
