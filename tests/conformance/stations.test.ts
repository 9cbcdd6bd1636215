import {mapValues} from 'es-toolkit';

import {sendJson} from 'tests/support/loopbackServer';
import {createLoopbackStationClient} from 'tests/support/loopbackStationClient';
import {readSampleFile} from 'tests/support/samples';
import {createConnection, STATION_ID} from 'tests/support/stations';

const NOW = Date.parse('2026-11-01T12:00:00Z');
const LAST_DAY = {start: NOW - 86_400_000, end: NOW};

const {tolerance, samples} = JSON.parse(readSampleFile('stations/expected_observations.json'));
const listCases = resultName => Object.entries(samples).filter(([, sample]) => resultName in sample);

/** Serves the file at the sample's endpoint, and an empty result of either cloud service at any other. */
const createClient = async (fileName, {endpoint, httpStatus}) => {
  const {client} = await createLoopbackStationClient((request, response) =>
    request.url.split('?')[0] === endpoint
      ? response.writeHead(httpStatus).end(readSampleFile(`stations/${fileName}`))
      : sendJson(response, 200, {code: 0, data: [], observations: []}),
  );
  return client;
};

const createMatcher = value => {
  if (typeof value === 'number') {
    return expect.closeTo(value, -Math.log10(2 * tolerance));
  }
  return value && Date.parse(value);
};

const matchObservation = observation => ({stationId: STATION_ID, time: NOW, ...mapValues(observation, createMatcher)});

it.each(listCases('observation'))('reads %s', async (fileName, sample) => {
  const client = await createClient(fileName, sample);

  expect(await client.read(createConnection(sample.kind, sample.timeZone), NOW)).toEqual({
    observation: matchObservation(sample.observation),
    lightning: sample.lightning && mapValues(sample.lightning, createMatcher),
  });
});

it.each(listCases('observationCount'))('reads the history in %s', async (fileName, sample) => {
  const client = await createClient(fileName, sample);

  const observations = await client.readHistory(createConnection(sample.kind), LAST_DAY);

  expect(observations).toHaveLength(sample.observationCount);
  expect(observations[0]).toEqual(matchObservation(sample.firstObservation));
  expect(observations.at(-1)).toEqual(matchObservation(sample.lastObservation));
});

it.each(listCases('failure'))('classifies the failure in %s', async (fileName, sample) => {
  const client = await createClient(fileName, sample);

  await expect(client.read(createConnection(sample.kind), NOW)).rejects.toMatchObject({failure: sample.failure});
});
