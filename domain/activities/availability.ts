import {range} from 'es-toolkit';
import {z} from 'zod';

export const MAX_PERIOD_COUNT = 3;
const HOURS_PER_WEEK = 7 * 24;
const WEEKEND_DAY_INDEXES = [0, 6];

/** Whole local hours. An `endHour` before `startHour` is on the next day. */
const periodSchema = z
  .object({startHour: z.literal(range(24)), endHour: z.literal(range(1, 25))})
  .refine(({startHour, endHour}) => startHour !== endHour, 'The start and end must differ.');
export type Period = z.infer<typeof periodSchema>;

const periodsSchema = z.array(periodSchema).max(MAX_PERIOD_COUNT);

export const availabilitySchema = z.object({weekdays: periodsSchema, weekends: periodsSchema});
export type Availability = z.infer<typeof availabilitySchema>;

/**
 * Returns whether the whole hour that starts at `hourOfWeek` is available. `hourOfWeek` counts from Sunday 00:00 local time, and is
 * fractional where forecast hours do not start on a local hour.
 */
export const createAvailabilityPredicate = ({weekdays, weekends}: Availability): ((hourOfWeek: number) => boolean) => {
  const availableHours = new Set<number>();
  for (const dayIndex of range(7)) {
    for (const {startHour, endHour} of WEEKEND_DAY_INDEXES.includes(dayIndex) ? weekends : weekdays) {
      for (const hour of range(startHour, endHour < startHour ? endHour + 24 : endHour)) {
        availableHours.add((dayIndex * 24 + hour) % HOURS_PER_WEEK);
      }
    }
  }
  return hourOfWeek =>
    availableHours.has(Math.floor(hourOfWeek) % HOURS_PER_WEEK) && availableHours.has(Math.ceil(hourOfWeek) % HOURS_PER_WEEK);
};

export const hasConsecutiveHours = (availability: Availability, hourCount: number): boolean => {
  const isAvailable = createAvailabilityPredicate(availability);
  return range(HOURS_PER_WEEK).some(startHour => range(startHour, startHour + hourCount).every(isAvailable));
};

/** Moves one end of a period by an hour, around the clock and past the other end. */
export const stepPeriod = (period: Period, field: keyof Period, direction: -1 | 1): Period => {
  const hour = (period[field] + direction + 24) % 24;
  const nextPeriod = {...period, [field]: field === 'endHour' && hour === 0 ? 24 : hour};
  return nextPeriod.startHour === nextPeriod.endHour ? stepPeriod(nextPeriod, field, direction) : nextPeriod;
};
