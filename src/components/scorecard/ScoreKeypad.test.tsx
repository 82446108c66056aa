import { getHoleScore, type HoleChanges } from '@tap-in/golf-rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '@test/renderWithProviders';
import { installFakeClock, pressButton, pressKey } from '@test/scoring';

import { ScoreKeypad } from './ScoreKeypad';

installFakeClock();

function StatefulKeypad({ par = 4, ...entry }: HoleChanges & { par?: number }) {
  const [hole, setHole] = useState({ ...getHoleScore({ holes: [] }, 1), ...entry });
  return (
    <ScoreKeypad
      par={par}
      hole={hole}
      entryLevel="puttsAndFairway"
      onChange={(changes) => setHole({ ...hole, ...changes })}
    />
  );
}

describe('ScoreKeypad', () => {
  it.each([1, 15])('enters a score of %i in two taps', async (strokes) => {
    renderWithProviders(<StatefulKeypad />);

    await pressButton('Other score');
    await pressKey(new RegExp(`^${strokes} stroke`));

    expect(screen.getByRole('button', { name: `Other score: ${strokes}` })).toBeOnTheScreen();
  });

  it('offers putts up to the score in two taps', async () => {
    renderWithProviders(<StatefulKeypad strokes={6} />);

    await pressButton('More putts');

    expect(screen.getByRole('radio', { name: '6 putts' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '7 putts' })).toBeNull();
  });

  it.each(['5 strokes, Bogey', '2 putts', 'Fairway left'])(
    'clears "%s" when its key is pressed again',
    async (name) => {
      renderWithProviders(<StatefulKeypad strokes={5} putts={2} fairway="left" />);

      await pressKey(name);

      expect(screen.getByRole('radio', { name })).not.toBeChecked();
    },
  );

  it('keeps a score after a double tap', () => {
    renderWithProviders(<StatefulKeypad />);
    const key = screen.getByRole('radio', { name: '5 strokes, Bogey' });

    fireEvent.press(key);
    fireEvent.press(key);

    expect(key).toBeChecked();
  });

  it('keeps a picked score when a second tap hits the key under the picker', async () => {
    renderWithProviders(<StatefulKeypad />);
    await pressButton('Other score');

    fireEvent.press(screen.getByRole('radio', { name: /^12 strokes/ }));
    await pressKey('4 strokes, Par');

    expect(screen.getByRole('button', { name: 'Other score: 12' })).toBeOnTheScreen();
  });

  it('has no fairway keys on a par 3', () => {
    renderWithProviders(<StatefulKeypad par={3} />);

    expect(screen.queryByRole('radio', { name: 'Fairway hit' })).toBeNull();
  });
});
