import Config from 'react-native-config';

import {createSupportService} from './support';

jest.mock('react-native-config', () => ({}));

test.each([
  ['SUPPORT_EMAIL', 'help@example.com', {emailAddress: 'help@example.com'}],
  ['SUPPORT_EMAIL', '', {emailAddress: null}],
  [
    'PRIVACY_POLICY_URL',
    'https://example.com',
    {privacyPolicyUrl: 'https://example.com'},
  ],
  ['PRIVACY_POLICY_URL', '', {privacyPolicyUrl: null}],
])('reads %s="%s"', (name, value, expected) => {
  Config[name] = value;

  expect(createSupportService()).toMatchObject(expected);
});
