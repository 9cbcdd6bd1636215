import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createForecast} from 'dev/fakes/forecastFactory';
import {createDefaultActivity} from 'domain/activities/activity';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {listPlanHours, planActivity} from 'domain/activities/plan';
import {createScoringInputs} from 'domain/activities/scoringInputs';
import {createTimeFormatter} from 'domain/time/timeFormatter';

export const RAIN = {rainProb: 90};

/** Every setting differs from its default. */
export const CUSTOMIZED_ACTIVITY = {
  id: 'drone',
  isEnabled: false,
  rules: [{...DEFAULT_RULES.drone[0], limitMax: 45}],
  availability: {weekdays: [{startHour: 17, endHour: 22}], weekends: []},
  minWindowHours: 2,
};

/** By default, a clear and calm week in Lisbon, seen on Monday 2025-06-02 at 01:00 local time. */
export const createTestInputs = ({now = '2025-06-02T00:00Z', town = TOWNS.lisbon, scenario, forecast, ...sources} = {}) =>
  createScoringInputs({
    location: {id: 'location', ...town},
    forecast: {...createForecast({now: Date.parse(now), timezone: town.timezone, scenario}), ...forecast},
    now: Date.parse(now),
    alerts: [],
    nowcast: null,
    ...sources,
  });

export const createTestPlan = (activityId, {activity, ...options} = {}) =>
  planActivity({...createDefaultActivity(activityId), ...activity}, createTestInputs(options));

export const findPlanHour = (plan, time) => listPlanHours(plan).find(hour => hour.start === Date.parse(time));

export const formatRanges = (plan, ranges) => ranges.map(createTimeFormatter(plan.inputs.location.timezone, true).formatTimeRange);

export const formatDayWindows = (plan, dayIndex = 0) => formatRanges(plan, plan.days[dayIndex].windows);
