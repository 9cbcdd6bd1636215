import * as fc from 'fast-check';

import {createFormValues, stationFormSchema} from 'domain/stations/stationForm';
import {STATION_DRAFTS} from 'tests/support/stations';

const parseForm = (kind, values) =>
  stationFormSchema.safeParse({...createFormValues(undefined, null, null), ...STATION_DRAFTS[kind], ...values});

it.each([
  ['local', 'host', ' 192.168.1.50\n', '192.168.1.50'],
  ['local', 'host', 'HTTP://192.168.1.50/', '192.168.1.50'],
  ['local', 'host', 'http://192.168.1.50:80/liveData.html', '192.168.1.50'],
  ['local', 'host', '192.168.000.050', '192.168.0.50'],
  ['cloud', 'mac', 'a1:b2:c3:d4:e5:f6 ', 'A1B2C3D4E5F6'],
  ['cloud', 'mac', 'A1-B2-C3-D4-E5-F6', 'A1B2C3D4E5F6'],
  ['cloud', 'mac', 'a1b2c3d4e5f6', 'A1B2C3D4E5F6'],
  ['cloud', 'apiKey', '\u200B abC-123\u00A0', 'abC-123'],
  ['network', 'stationRef', ' ilisbo12 ', 'ILISBO12'],
])('normalizes the %s %s %j', (kind, name, text, expected) => {
  expect(parseForm(kind, {[name]: text}).data[name]).toBe(expected);
});

it.each([
  ['local', 'host', '300.1.1.1', 'Enter a valid IP address'],
  ['local', 'host', '192.168.1', 'Enter a valid IP address'],
  ['local', 'host', 'gateway.local', 'Enter a valid IP address'],
  ['local', 'host', '2001:db8::1', 'Enter a valid IP address'],
  ['local', 'host', '192.168.1.50:8080', 'Leave out the colon and the port'],
  ['local', 'host', ' ', 'Enter the IP address.'],
  ['local', 'name', ' ', 'Enter a name.'],
  ['cloud', 'mac', 'A1:B2:C3:D4:E5', 'Enter a valid MAC address'],
  ['cloud', 'mac', 'G1B2C3D4E5F6', 'Enter a valid MAC address'],
  ['cloud', 'applicationKey', '', 'Enter the application key.'],
  ['network', 'stationRef', '', 'Enter the station ID.'],
  ['network', 'apiKey', 'abc def', "can't contain spaces"],
])('rejects the %s %s %j with one message', (kind, name, text, message) => {
  expect(parseForm(kind, {[name]: text}).error.issues).toMatchObject([{path: [name], message: expect.stringContaining(message)}]);
});

it('rejects a key of more than 200 characters', () => {
  expect(parseForm('network', {apiKey: 'a'.repeat(201)}).error.issues).toMatchObject([{message: 'Use 200 characters or fewer.'}]);
});

it('drops the fields of other kinds', () => {
  expect(parseForm('local', {mac: 'invalid', apiKey: 'SECRET'}).data).toEqual(STATION_DRAFTS.local);
});

it('accepts every IPv4 address that is copied from a browser', () => {
  fc.assert(
    fc.property(fc.ipV4(), host => parseForm('local', {host: ` http://${host}/ `}).data.host === host),
    {seed: 1},
  );
});
