import '@/constants/i18n';

import { render, screen } from '@testing-library/react-native';

import { createSegment, createWorkout } from '@/tests/support/records';

import { WorkoutRow } from './WorkoutRow';

test('joins each figure to its unit with a no-break space', () => {
  const segments = [createSegment({ distanceM: null, durationS: 3900 })];
  render(<WorkoutRow workout={createWorkout({ segments })} />);
  expect(
    screen.getByText('Terça · 1\u00A0h 5\u00A0min', { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});
