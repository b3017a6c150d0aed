import { ANDROID_14, deviceSimulator, phone, setUpPhone } from '@/test/native';

import { audioEnvironment } from './audio-environment.service';

const listener = jest.fn();

beforeEach(() => setUpPhone(ANDROID_14));

describe('audioEnvironment', () => {
  it.each([true, false])('reports hasHeadphones=%p from the current route', (hasHeadphones) => {
    phone.hasHeadphones = hasHeadphones;

    expect(audioEnvironment.hasHeadphones()).toBe(hasHeadphones);
  });

  it('reports an unplug, which expo-audio ignores on Android', () => {
    audioEnvironment.onInterruption(listener);

    deviceSimulator.unplugHeadphones();
    jest.advanceTimersByTime(0);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a call once while nothing plays or captures', () => {
    audioEnvironment.onInterruption(listener);

    phone.isCallActive = true;
    jest.advanceTimersByTime(5000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a call that started before the subscription', () => {
    phone.isCallActive = true;

    audioEnvironment.onInterruption(listener);
    jest.advanceTimersByTime(5000);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a call that follows an earlier one', () => {
    phone.isCallActive = true;
    audioEnvironment.onInterruption(listener);
    phone.isCallActive = false;
    jest.advanceTimersByTime(1000);

    phone.isCallActive = true;
    jest.advanceTimersByTime(1000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after unsubscribing', () => {
    const unsubscribe = audioEnvironment.onInterruption(listener);

    unsubscribe();
    phone.isCallActive = true;
    deviceSimulator.unplugHeadphones();
    jest.advanceTimersByTime(1000);

    expect(listener).not.toHaveBeenCalled();
  });
});
