import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmSheet } from './ConfirmSheet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

it('shows a failure inside the sheet, which covers the rest of the app', async () => {
  jest.useFakeTimers();
  render(
    <ConfirmSheet
      isVisible
      title="Excluir?"
      message="Não dá para desfazer."
      confirmLabel="Excluir"
      onConfirm={() => Promise.reject(new Error('The write failed.'))}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Excluir' }));
  expect(await screen.findByText('Não deu certo. Tente de novo.')).toBeOnTheScreen();
});
