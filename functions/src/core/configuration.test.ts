import {
  DEVELOPMENT_SECRETS,
  getServerEnvironment,
} from '../../../dev/backend/serverEnvironment';
import {testAddresses} from '../../../tests/support/server/testAddresses';
import {parseConfiguration} from './configuration';

const environment = {
  ...getServerEnvironment(testAddresses),
  ...DEVELOPMENT_SECRETS,
};

it.each(Object.keys(environment))('names %s when it is missing', name => {
  expect(() => parseConfiguration({...environment, [name]: undefined})).toThrow(
    `Missing or invalid configuration: ${name}`,
  );
});

it('removes the trailing slash of a base URL', () => {
  const configuration = parseConfiguration({
    ...environment,
    LINK_BASE_URL: 'https://links.example/',
  });

  expect(configuration.LINK_BASE_URL).toBe('https://links.example');
});

it.each([undefined, ''])('accepts the store link %p', APP_STORE_URL => {
  expect(() =>
    parseConfiguration({...environment, APP_STORE_URL}),
  ).not.toThrow();
});

it('rejects a store link that is not an https URL', () => {
  expect(() =>
    parseConfiguration({...environment, PLAY_STORE_URL: 'market://details'}),
  ).toThrow('Missing or invalid configuration: PLAY_STORE_URL');
});
