import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { getWorkoutPurpose, getWorkoutTitle } from '@/constants/workout-text';
import type { Workout } from '@/types/plan';

import { SegmentList } from '../workout/SegmentList';
import { WorkoutStats } from '../workout/WorkoutStats';

interface WorkoutPreviewSheetProps {
  workout: Workout;
  onClose: () => void;
}

export function WorkoutPreviewSheet({ workout, onClose }: WorkoutPreviewSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible
      title={getWorkoutTitle(workout)}
      message={getWorkoutPurpose(workout)}
      onClose={onClose}
    >
      <WorkoutStats workout={workout} />
      <SegmentList workout={workout} />
    </BottomSheet>
  );
}
