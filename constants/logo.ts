/** A forward-leaning P drawn as the bend of a running track, with the runner as a dot. */
export const LOGO = {
  viewBox: '0 0 100 100',
  lanePath: 'M19 88 L33 22 Q35 12 45 12 H58 A26 26 0 0 1 58 64 H47',
  laneWidth: 13,
  runner: { cx: 56, cy: 38, r: 9 },
} as const;
