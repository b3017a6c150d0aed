import { createToastStore } from './toast-store';

jest.useFakeTimers();

it('hides a message after 4 s', () => {
  const store = createToastStore();
  store.getState().showToast('First');

  jest.advanceTimersByTime(4000);

  expect(store.getState().message).toBeNull();
});

it('restarts the timeout for a new message', () => {
  const store = createToastStore();
  store.getState().showToast('First');
  jest.advanceTimersByTime(3000);

  store.getState().showToast('Second');
  jest.advanceTimersByTime(3999);

  expect(store.getState().message).toBe('Second');
});
