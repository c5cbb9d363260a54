import {existsSync, readFileSync} from 'node:fs';
import * as plist from 'simple-plist';
import {LANGUAGES} from '../../domain/localization/localeSettings';
import {codegenConfig} from '../../package.json';
import {fonts} from '../../src/constants/theme';

interface XcodeProject {
  pbxFileReferenceSection(): Record<string, string | {path: string}>;
  pbxResourcesBuildPhaseObj(): {files: {comment: string}[]};
  pbxSourcesBuildPhaseObj(): {files: {comment: string}[]};
  getBuildProperty(
    name: string,
    configuration: string,
    target: string,
  ): string[];
}

const project: XcodeProject = require('xcode')
  .project('ios/Anyspoke.xcodeproj/project.pbxproj')
  .parseSync();

function readPlist(name: string) {
  return plist.readFileSync<Record<string, unknown>>(`ios/Anyspoke/${name}`);
}

const info = readPlist('Info.plist');

it.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
])('has a text for %s', key => {
  expect(info[key]).toContain('Anyspoke');
});

it('compiles a handler for each requested permission', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toContain(
    'setup_permissions(%w[Bluetooth Camera LocationWhenInUse Notifications])',
  );
});

it('declares location as its only background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

it('registers the URL scheme', () => {
  expect(info.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['anyspoke']},
  ]);
});

it('compiles the scene delegate that Info.plist names', () => {
  expect(info).toHaveProperty(
    'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(
    project.pbxSourcesBuildPhaseObj().files.map(({comment}) => comment),
  ).toContain('SceneDelegate.swift in Sources');
});

it('creates the React Native factory only in AppDelegate', () => {
  const fileNames = ['AppDelegate.swift', 'SceneDelegate.swift'].filter(name =>
    readFileSync(`ios/Anyspoke/${name}`, 'utf8').includes(
      'RCTReactNativeFactory(',
    ),
  );

  expect(fileNames).toEqual(['AppDelegate.swift']);
});

// The payments pod declares no framework, and references PassKit symbols that iOS 15 lacks.
it.each(['Debug', 'Release'])('links PassKit weakly in %s', configuration => {
  const flags = project.getBuildProperty(
    'OTHER_LDFLAGS',
    configuration,
    'Anyspoke',
  );

  expect(flags.join(' ')).toContain('"-weak_framework" PassKit');
});

it('raises the deployment target of every pod target in post_install', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toMatch(
    /react_native_post_install\(.*\s+raise_deployment_targets\(installer\)/,
  );
});

it.each(Object.entries(codegenConfig.ios.componentProvider))(
  'compiles the native component %s from %s',
  (_componentName, className) => {
    expect(
      project.pbxSourcesBuildPhaseObj().files.map(({comment}) => comment),
    ).toContain(`${className}.mm in Sources`);
  },
);

it('takes its entitlements from the settings', () => {
  expect(readPlist('Anyspoke.entitlements')).toEqual({
    'com.apple.developer.associated-domains': ['applinks:$(LINK_HOST)'],
    'com.apple.developer.in-app-payments': ['$(APPLE_PAY_MERCHANT_ID)'],
  });
});

it('declares the required-reason APIs', () => {
  expect(
    readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
  ).toMatchObject([
    {NSPrivacyAccessedAPITypeReasons: ['C617.1']},
    {NSPrivacyAccessedAPITypeReasons: ['CA92.1']},
    {NSPrivacyAccessedAPITypeReasons: ['35F9.1']},
  ]);
});

const fontFileNames = Object.values(fonts).map(font => `${font}.ttf`);

it.each(fontFileNames)('registers the font %s', fileName => {
  expect(info.UIAppFonts).toContain(fileName);
});

it.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    expect(
      project.pbxResourcesBuildPhaseObj().files.map(({comment}) => comment),
    ).toContain(`${fileName} in Resources`);
  },
);

it('references only files that exist or that a build generates', () => {
  const missingPaths = Object.values(project.pbxFileReferenceSection())
    .flatMap(reference =>
      typeof reference === 'string' ? [] : reference.path.replaceAll('"', ''),
    )
    .filter(
      path => !/Pods-Anyspoke|\.app$/.test(path) && !existsSync(`ios/${path}`),
    );

  expect(missingPaths).toEqual([]);
});

describe.each(LANGUAGES)('InfoPlist.strings of %s', language => {
  const path = `Anyspoke/${language}.lproj/InfoPlist.strings`;

  it('has every permission text', () => {
    const keys = readFileSync(`ios/${path}`, 'utf8').match(
      /(?<=^")\w+(?=" = "[^"]+";$)/gm,
    );

    expect(keys).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
  });

  it('is a file of the project', () => {
    expect(Object.values(project.pbxFileReferenceSection())).toContainEqual(
      expect.objectContaining({path}),
    );
  });
});
