export const ACTIVITY_IDS = ['run', 'cycle', 'hike', 'drone', 'photo', 'stars'] as const;
export type ActivityId = (typeof ACTIVITY_IDS)[number];
