import {readdirSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {LANGUAGES} from '../../domain/localization/localeSettings';
import {colors, fonts} from '../../src/constants/theme';

const MAIN_DIRECTORY = 'android/app/src/main';

function readXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8'), true);
}

const {manifest} = readXml('AndroidManifest.xml');
const {application} = manifest;

it.each([
  ['CAMERA', {}],
  ['POST_NOTIFICATIONS', {}],
  ['ACCESS_COARSE_LOCATION', {}],
  ['ACCESS_FINE_LOCATION', {}],
  ['FOREGROUND_SERVICE_LOCATION', {}],
  ['BLUETOOTH', {maxSdkVersion: '30'}],
  ['BLUETOOTH_ADMIN', {maxSdkVersion: '30'}],
  ['BLUETOOTH_CONNECT', {}],
  [
    'BLUETOOTH_SCAN',
    {usesPermissionFlags: 'neverForLocation', targetApi: '31'},
  ],
])('declares the permission %s', (name, attributes) => {
  expect(manifest['uses-permission']).toContainEqual({
    name: `android.permission.${name}`,
    ...attributes,
  });
});

it('declares the foreground service with the type location', () => {
  expect(application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'location',
  });
});

it('opens app URLs and verified sticker and invite links in the running activity', () => {
  expect(application.activity).toMatchObject({
    launchMode: 'singleTask',
    'intent-filter': [
      {category: {name: 'android.intent.category.LAUNCHER'}},
      {data: {scheme: 'anyspoke'}},
      {
        autoVerify: 'true',
        data: [
          {scheme: 'https', host: '${linkHost}'},
          {pathPrefix: '/bike/'},
          {pathPrefix: '/invite/'},
        ],
      },
    ],
  });
});

it('configures Google Maps and Google Pay', () => {
  expect(application['meta-data']).toEqual([
    {name: 'com.google.android.geo.API_KEY', value: '${googleMapsApiKey}'},
    {name: 'com.google.android.gms.wallet.api.enabled', value: 'true'},
  ]);
});

it('disables backup', () => {
  expect(application.allowBackup).toBe('false');
});

it('contains the icon that notifications name', () => {
  expect(readdirSync(`${MAIN_DIRECTORY}/res/drawable-xxhdpi`)).toContain(
    'ic_notification.png',
  );
});

it('uses the colours of the theme', () => {
  expect(readXml('res/values/colors.xml').resources.color).toEqual([
    {name: 'brand_background', '#text': colors.background},
    {name: 'brand_primary', '#text': colors.primary},
  ]);
});

it.each(Object.values(fonts))('contains the font %s', font => {
  expect(readdirSync(`${MAIN_DIRECTORY}/assets/fonts`)).toContain(
    `${font}.ttf`,
  );
});

describe('MainActivity', () => {
  const source = readFileSync(
    `${MAIN_DIRECTORY}/java/com/anyspoke/app/MainActivity.kt`,
    'utf8',
  );

  it('sets RNScreensFragmentFactory before super.onCreate', () => {
    expect(source).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });

  it('moves the task to the background on an unhandled Back', () => {
    expect(source).toMatch(
      /override fun invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack\(true\)\s+\}/,
    );
  });
});

it('lists every language in its locale configuration', () => {
  expect(application.localeConfig).toBe('@xml/locales_config');
  expect(readXml('res/xml/locales_config.xml')['locale-config'].locale).toEqual(
    LANGUAGES.map(name => ({name})),
  );
});
