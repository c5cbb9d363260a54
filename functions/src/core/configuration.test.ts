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
