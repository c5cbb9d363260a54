import type {Configuration} from '../core/configuration';

const APPLICATION_ID = 'com.anyspoke.app';

export function getAppleAssociation({APPLE_TEAM_ID}: Configuration) {
  return {
    applinks: {
      details: [
        {
          appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`],
          components: [{'/': '/bike/*'}, {'/': '/invite/*'}],
        },
      ],
    },
  };
}

/** `ANDROID_CERTIFICATE_SHA256` may list several fingerprints, separated by commas. */
export function getAndroidAssociation({
  ANDROID_CERTIFICATE_SHA256,
}: Configuration) {
  const fingerprints = ANDROID_CERTIFICATE_SHA256.split(',').map(fingerprint =>
    fingerprint.trim().toUpperCase(),
  );
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}
