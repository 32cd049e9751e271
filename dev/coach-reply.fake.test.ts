import { createCoachMessages } from '@/backend/chat/coach-prompt';
import { createTestCoachContext } from '@/tests/support/coach-context';
import { createRun } from '@/tests/support/records';

import { createFakeCoachReply } from './coach-reply.fake';

function askCoach(text, records) {
  const context = createTestCoachContext(records);
  return createFakeCoachReply(createCoachMessages({ text, history: [], context }));
}

describe('createFakeCoachReply', () => {
  it('describes the next workout from the context', () => {
    expect(askCoach('Qual é o próximo treino?').reply).toBe(
      'Vem aí o treino de tiros de hoje: 2,4 km, cerca de 13 min. Na parte principal, fique em 5:10–5:30 /km.',
    );
  });

  it("totals the week's runs", () => {
    const run = [createRun(), createRun({ id: 'run-2', distanceM: 7500 })];
    expect(askCoach('como foi minha semana', { run }).reply).toContain(
      '2 corridas e somou 12,5 km',
    );
  });

  it.each([
    [
      'Dormi mal. Treino mesmo assim?',
      { kind: 'move', workoutId: 'intervals', date: '2027-01-13' },
    ],
    ['muda os tiros pra sexta', { kind: 'move', workoutId: 'intervals', date: '2027-01-15' }],
    ['quero pular o longão', { kind: 'skip', workoutId: 'long' }],
    ['pernas pesadas', { kind: 'ease', workoutId: 'intervals' }],
  ])('proposes a change for "%s"', (text, proposal) => {
    expect(askCoach(text).proposal).toMatchObject(proposal);
  });

  it('proposes nothing without a plan', () => {
    expect(askCoach('quero pular o treino', { plan: null }).proposal).toBeNull();
  });
});
