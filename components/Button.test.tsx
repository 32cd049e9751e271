import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import { Button } from './Button';

jest.mock('react-native-flash-message', () => ({ showMessage: jest.fn() }));

it('ignores a second press while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Salvar" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('explains a full disk when the action fails', async () => {
  const error = new Error('database or disk is full');
  render(<Button label="Salvar" onPress={() => Promise.reject(error)} />);
  await act(async () => fireEvent.press(screen.getByRole('button')));
  expect(showMessage.mock.lastCall[0].message).toBe(
    'O celular está sem espaço. Libere um pouco e tente de novo.',
  );
});
