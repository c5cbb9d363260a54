import {getCountry, uses24HourClock} from 'react-native-localize';
import {setAppState} from '../../../tests/support/app/nativeSystem';
import {createNativeLocale} from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getLocales: () => [{languageCode: 'it'}, {languageCode: 'es'}],
  uses24HourClock: jest.fn(),
  usesMetricSystem: () => false,
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getCountry).mockReturnValue('US');
  jest.mocked(uses24HourClock).mockReturnValue(true);
});

it("reads the phone's languages, region, clock and units", () => {
  expect(createNativeLocale().getSettings()).toEqual({
    language: 'es',
    formatTag: 'it-US',
    uses24HourClock: true,
    usesMetricSystem: false,
    firstWeekday: 0,
  });
});

it('restores the region 419', () => {
  jest.mocked(getCountry).mockReturnValue('UN');

  expect(createNativeLocale().getSettings().formatTag).toBe('it-419');
});

it('reports a setting that changed while the app was in the background', () => {
  const service = createNativeLocale();
  const listener = jest.fn(() => service.getSettings().uses24HourClock);
  service.watchSettings(listener);
  jest.mocked(uses24HourClock).mockReturnValue(false);

  setAppState('active');

  expect(listener).toHaveReturnedWith(false);
});

it('returns the same object while no setting changes', () => {
  const service = createNativeLocale();
  const settings = service.getSettings();

  setAppState('active');

  expect(service.getSettings()).toBe(settings);
});
