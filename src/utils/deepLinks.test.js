import {isAppUrl, parseStartUrl} from './deepLinks';

test.each([
  'emberbeat://start/movie-night',
  'emberbeat://start/movie-night/',
  'emberbeat://start/movie-night?source=widget',
  'emberbeat://start/movie%2Dnight',
  'emberbeat://start/%4Dovie-night%20',
  'Emberbeat://Start/Movie-Night',
  ' emberbeat://start/movie-night\n',
])('reads the mode id of %j', url => {
  expect(parseStartUrl(url)).toBe('movie-night');
});

test.each([
  '',
  'emberbeat://start/',
  'emberbeat://stop',
  'emberbeat://stop/storm',
  'emberbeat://start/%E0%A4%A',
  'emberbeat://start/storm/extra',
  'https://example.com/start/storm',
])('returns null for %j', url => {
  expect(parseStartUrl(url)).toBeNull();
});

test('recognizes a link that only opens the app', () => {
  expect(isAppUrl('emberbeat://')).toBe(true);
});
