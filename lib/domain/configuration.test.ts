import { z } from 'zod';

import { parseConfiguration } from './configuration';

const schema = z.object({ API_URL: z.url(), API_KEY: z.string(), MAPS_KEY: z.string().optional() });

test('returns the trimmed values', () => {
  const values = { API_URL: 'https://example.com ', API_KEY: 'key\n', MAPS_KEY: '' };

  expect(parseConfiguration(schema, values)).toEqual({
    API_URL: 'https://example.com',
    API_KEY: 'key',
  });
});

test('names every missing or blank value', () => {
  expect(() => parseConfiguration(schema, { API_URL: undefined, API_KEY: ' ' })).toThrow(
    new Error('Invalid configuration. API_URL is missing; API_KEY is missing.'),
  );
});

test('names a malformed value without printing it', () => {
  expect(() => parseConfiguration(schema, { API_URL: 'secret', API_KEY: 'key' })).toThrow(
    new Error('Invalid configuration. API_URL: Invalid URL.'),
  );
});
