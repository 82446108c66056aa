import type { Round } from '@tap-in/golf-rules';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/common';
import { ADVANCE_DELAY_MS } from '@/components/scorecard/entry/useAutoAdvance';

import { renderApp } from './renderApp';
import { createTestUser } from './server/users';

/** Makes the automatic advance and the double-tap guards independent of the machine's speed. */
export function installFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: Date.UTC(2026, 5, 6, 19),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    }),
  );
  afterAll(() => jest.useRealTimers());
}

export function advanceClock(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForAutoAdvance() {
  return advanceClock(ADVANCE_DELAY_MS);
}

/** Presses a control, and waits until the next press is no longer part of a double tap. */
export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock(0);
  await advanceClock(DOUBLE_TAP_INTERVAL_MS);
}

export function pressKey(name: string | RegExp) {
  return pressControl('radio', name);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Opens a screen of `round`. Needs `installFakeClock`. */
export async function renderRoundScreen(name: 'HolePlay' | 'RoundSummary', round: Round) {
  const user = createTestUser();
  const app = await renderApp({
    user,
    rounds: [round],
    route: { name, params: { roundId: round.id } },
  });
  await advanceClock(DOUBLE_TAP_INTERVAL_MS);
  return { ...app, user };
}
