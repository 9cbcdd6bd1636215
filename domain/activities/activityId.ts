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

/** Precede a noun in a sentence: "No cycling window". */
export const ACTIVITY_MODIFIERS: Record<ActivityId, string> = {
  run: 'running',
  cycle: 'cycling',
  hike: 'hiking',
  drone: 'drone',
  photo: 'photo',
  stars: 'stargazing',
};
