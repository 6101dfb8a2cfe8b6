import {existsSync} from 'node:fs';
import pg from 'pg';

import {applyPsqlDefaults} from './databaseUrl';

jest.mock('node:os', () => ({userInfo: () => ({username: 'account'})}));
jest.mock('node:fs', () => ({
  ...jest.requireActual('node:fs'),
  existsSync: jest.fn(),
}));

// The client only parses the URL; it never connects.
const parseUrl = url => new pg.Client(applyPsqlDefaults(url, {}));

beforeEach(() => existsSync.mockReturnValue(true));

test.each([
  ['postgresql://localhost/name', 'account'],
  ['postgres://localhost:5432/name?application_name=a@b', 'account'],
  ['postgresql://:secret@localhost/name', 'account'],
  ['postgresql:///name?host=/tmp', 'account'],
  ['postgresql://owner:secret@localhost/name', 'owner'],
  ['postgresql://owner@/name', 'owner'],
  ['postgresql://localhost/name?user=owner', 'owner'],
])('%s has user %s', (url, expectedUser) => {
  expect(parseUrl(url).user).toBe(expectedUser);
});

test.each([
  ['postgresql:///name', '/var/run/postgresql'],
  ['postgresql://owner@/name', '/var/run/postgresql'],
  ['postgresql:///name?host=/tmp', '/tmp'],
  ['postgresql://localhost/name', 'localhost'],
])('%s has host %s', (url, expectedHost) => {
  expect(parseUrl(url).host).toBe(expectedHost);
});

test('adds no host when the socket does not exist', () => {
  existsSync.mockReturnValue(false);

  expect(applyPsqlDefaults('postgresql:///name', {})).not.toContain('host=');
});

test('gives PGUSER and PGHOST priority over the defaults', () => {
  const url = 'postgresql:///name';

  expect(applyPsqlDefaults(url, {PGUSER: 'owner', PGHOST: '/tmp'})).toBe(url);
});
