import { router } from 'expo-router';

export function openWorkout(id: string): void {
  router.navigate({ pathname: '/workout/[id]', params: { id } });
}

export function openRun(id: string): void {
  router.navigate({ pathname: '/run/[id]', params: { id } });
}

export function startWorkout(workoutId: string): void {
  router.navigate({ pathname: '/run/live', params: { workoutId } });
}
