import { AppState } from 'react-native';

import { createTestServices } from '@test/createTestServices';
import { buildNotification } from '@test/socialBuilders';

import * as httpClient from './api/httpClient';
import { createPollingPush, POLL_INTERVAL_MS, type Push } from './pushService';

const fetchUnread = jest.spyOn(httpClient, 'fetchValidated');
const listener = jest.fn();
const oldNotification = buildNotification({ createdAt: 1 });
const newNotification = buildNotification({ createdAt: 2 });
let push: Push;
let removeListener: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  fetchUnread.mockReset().mockResolvedValue({ items: [oldNotification] });
  AppState.currentState = 'active';
  const { apiUrl, tokenStore } = createTestServices();
  push = createPollingPush(apiUrl, tokenStore);
  removeListener = push.onMessage(listener);
});

afterEach(() => {
  removeListener();
  jest.useRealTimers();
});

it('emits each notification that arrives after registration once', async () => {
  await push.register();
  fetchUnread.mockResolvedValue({ items: [newNotification, oldNotification] });

  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(listener.mock.calls).toEqual([[newNotification]]);
});

it('emits notifications after a failed registration', async () => {
  fetchUnread.mockRejectedValueOnce(new Error('unreachable'));
  await expect(push.register()).rejects.toThrow('unreachable');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  fetchUnread.mockResolvedValue({ items: [newNotification, oldNotification] });

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(listener.mock.calls).toEqual([[newNotification]]);
});

it('does not poll in the background', async () => {
  AppState.currentState = 'background';

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(fetchUnread).not.toHaveBeenCalled();
});

it('stops polling when the last listener is removed', async () => {
  removeListener();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(fetchUnread).not.toHaveBeenCalled();
});
