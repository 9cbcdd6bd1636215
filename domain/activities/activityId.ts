export const ACTIVITY_IDS = ['run', 'cycle', 'hike', 'drone', 'photo', 'stars'] as const;
export type ActivityId = (typeof ACTIVITY_IDS)[number];

export const ACTIVITY_NAMES: Record<ActivityId, string> = {
  run: 'Run',
  cycle: 'Cycle',
  hike: 'Hike',
  drone: 'Drone',
  photo: 'Photo',
  stars: 'Stars',
};
