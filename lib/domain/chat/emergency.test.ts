import { readFileSync } from 'node:fs';

import { isEmergencyMessage } from './emergency';

/** Model-written and model-labelled messages, one per line. */
function readPhrases(name) {
  return readFileSync(`tests/support/chat-phrases/${name}.txt`, 'utf8').trim().split('\n');
}

it.each(readPhrases('emergencies'))('detects an emergency in "%s"', (text) => {
  expect(isEmergencyMessage(text)).toBe(true);
});

it.each(readPhrases('everyday'))('ignores "%s"', (text) => {
  expect(isEmergencyMessage(text)).toBe(false);
});
