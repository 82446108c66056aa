import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { Sheet } from './Sheet';
import { Text } from './Text';

function Page({ isSheetOpen, isConfirming }: { isSheetOpen: boolean; isConfirming?: boolean }) {
  return (
    <>
      <Text>Page content</Text>
      {isSheetOpen && <Sheet title="Options" onClose={jest.fn()} />}
      {isConfirming && <Sheet title="Confirm" onClose={jest.fn()} />}
    </>
  );
}

describe('Sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    renderWithProviders(<Page isSheetOpen />);

    expect(await screen.findByRole('heading', { name: 'Options' })).toBeOnTheScreen();
    expect(screen.queryByText('Page content')).toBeNull();
  });

  it('hides the sheet under it from screen readers', async () => {
    renderWithProviders(<Page isSheetOpen />);

    screen.rerender(<Page isSheetOpen isConfirming />);

    expect(await screen.findByRole('heading', { name: 'Confirm' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Options' })).toBeNull();
  });

  it('exposes the screen again when it closes', async () => {
    renderWithProviders(<Page isSheetOpen />);

    screen.rerender(<Page isSheetOpen={false} />);

    expect(await screen.findByText('Page content')).toBeOnTheScreen();
  });

  it('dismisses the keyboard when it opens', async () => {
    renderWithProviders(<Page isSheetOpen={false} />);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    screen.rerender(<Page isSheetOpen />);
    await screen.findByRole('heading', { name: 'Options' });

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
