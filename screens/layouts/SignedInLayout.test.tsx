import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@/tests/support/render-app';
import { createSchedule } from '@/tests/support/schedule';

test.each(['/run/live', '/run/manual', '/chat', '/settings/profile'])(
  'a link to %s opens the quiz when the account has no profile',
  async (url) => {
    await renderApp({ url });
    await waitFor(() => expect(screen).toHavePathname('/quiz'));
  },
);

test.each([
  ['/run/manual', 'Distância', 'Descartar este registro?'],
  ['/support', 'Como podemos ajudar?', 'Descartar a mensagem?'],
])("the system's Back on %s asks before discarding typed text", async (url, label, question) => {
  const { user } = await renderApp({ records: createSchedule() });
  await act(async () => router.navigate(url));
  await user.paste(screen.getByLabelText(label), '5');
  await act(async () => router.back());
  expect(screen.getByText(question)).toBeOnTheScreen();
});
