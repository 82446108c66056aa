import { buildRound } from '@tap-in/golf-rules/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

describe('ArchiveScreen', () => {
  it('groups the finished rounds by month, newest first', async () => {
    const rounds = [
      buildRound({ gross: 90, localDate: '2026-04-02' }),
      buildRound({ gross: 85, localDate: '2026-05-20' }),
      buildRound({ gross: 88, localDate: '2026-05-03' }),
      buildRound({ status: 'saved', localDate: '2026-06-01' }),
    ];

    await renderApp({ rounds, route: { name: 'Archive' } });

    const months = await screen.findAllByRole('heading', { name: /2026$/ });
    expect(months.map((month) => month.props.children)).toEqual(['May 2026', 'April 2026']);
  });

  it('marks an incomplete round, and opens its summary', async () => {
    await renderApp({ rounds: [buildRound({ scores: [5, 5, 4] })], route: { name: 'Archive' } });

    fireEvent.press(await screen.findByRole('button', { name: /3 of 18 holes/ }));

    expect(await screen.findByLabelText('Score: 14 +1')).toBeOnTheScreen();
  });
});
