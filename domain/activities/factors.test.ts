import {sortFactors} from 'domain/activities/factors';
import {createTestPlan} from 'tests/support/activityPlans';

const listWindowFactors = valuesByHour => createTestPlan('run', {scenario: ({localHour}) => valuesByHour[localHour]}).windows[0].factors;

const findFactor = (variable, valuesByHour) => listWindowFactors(valuesByHour).find(({rule}) => rule.variable === variable);

it("takes a window's value with the lowest factor score, not the one furthest from the ideal range", () => {
  expect(findFactor('temp', {6: {temp: 2}, 15: {temp: 22}})).toMatchObject({value: 22, status: 'limit'});
});

it('takes the value nearest to a bound when every hour passes', () => {
  expect(findFactor('gust', {15: {gust: 24}})).toMatchObject({value: 24, status: 'pass'});
});

it('does not pass a variable that is missing for one hour', () => {
  expect(findFactor('uv', {15: {uv: null}})).toMatchObject({value: null, status: 'unavailable'});
});

it('sorts the factor that costs the most points first', () => {
  const factors = sortFactors(listWindowFactors({15: {gust: 50, rainProb: 40}}));

  expect(factors.slice(0, 3).map(({rule}) => rule.variable)).toEqual(['rainProb', 'gust', 'temp']);
});
