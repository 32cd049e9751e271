import { createChatMessage, createChatMessages } from '@/tests/support/coach-records';

import { getHistory, getNextMessageTime, getReplyId, sortThread, validateQuestion } from './thread';

describe('sortThread', () => {
  it('puts a reply between its question and the next one', () => {
    const thread = sortThread([
      createChatMessage({ id: getReplyId('first') }),
      createChatMessage({ id: 'second', createdAt: '2027-01-12T09:00:00.001Z' }),
      createChatMessage({ id: 'first' }),
    ]);
    expect(thread.map(({ id }) => id)).toEqual(['second', 'first-reply', 'first']);
  });
});

describe('getNextMessageTime', () => {
  it('follows the newest message when the clock was set back', () => {
    const nowMs = Date.parse('2027-01-01T00:00:00Z');
    expect(getNextMessageTime([createChatMessage()], nowMs)).toBe('2027-01-12T09:00:00.001Z');
  });
});

describe('getHistory', () => {
  it('returns the 10 messages before the question, oldest first', () => {
    const messages = createChatMessages(30);
    const texts = getHistory(sortThread(messages), messages[20]).map(({ text }) => text);
    expect([texts.length, texts[0], texts.at(-1)]).toEqual([10, 'Mensagem 10', 'Mensagem 19']);
  });

  it('leaves out a failed message', () => {
    const question = createChatMessage({ id: 'question', createdAt: '2027-01-12T09:30:00.000Z' });
    expect(getHistory([question, createChatMessage({ state: 'failed' })], question)).toEqual([]);
  });
});

describe('validateQuestion', () => {
  it.each([
    ['only whitespace', ' \n ', 'empty'],
    ['1,000 characters and trailing spaces', `${'a'.repeat(1000)}  `, null],
    ['1,001 characters', 'a'.repeat(1001), 'tooLong'],
  ])('classifies %s', (_, text, expected) => {
    expect(validateQuestion(text)).toBe(expected);
  });
});
