import {FUNCTIONS_REGION} from '../../domain/callables';
import type {Position} from '../../domain/schemas/common';
import {DEMO_CITY_CENTER} from '../seed/demoCityCenter';
import type {BackendAddresses} from './addresses';

export const SMTP_USER = 'anyspoke';
export const LOCK_GATEWAY_KEY = 'development-lock-gateway-key';
export const LOCK_MASTER_KEY = 'development-lock-master-key';

export const DEVELOPMENT_SECRETS = {
  SMTP_PASSWORD: 'development-smtp-password',
  CARD_PROCESSOR_KEY: 'development-card-processor-key',
  SIGN_IN_CODE_SECRET: 'development-sign-in-code-secret-0123456789',
};

export interface BackendSettings {
  currency: string;
  /** The rider's first position in the preview. */
  startPosition: Position;
}

export const DEFAULT_BACKEND_SETTINGS: BackendSettings = {
  currency: 'USD',
  startPosition: DEMO_CITY_CENTER,
};

/** The configuration that points the functions at the local servers. */
export function getServerEnvironment(
  {projectId, host, ports, functionsUrl, cardProcessorUrl}: BackendAddresses,
  currency = DEFAULT_BACKEND_SETTINGS.currency,
) {
  return {
    CURRENCY: currency,
    MAIL_FROM: 'Anyspoke <no-reply@anyspoke.example>',
    SMTP_URL: `smtp://${SMTP_USER}@${host}:${ports.smtp}`,
    CARD_PROCESSOR_NAME: 'Sandbox Payments',
    CARD_PROCESSOR_URL: cardProcessorUrl,
    LINK_BASE_URL: `${functionsUrl}/${projectId}/${FUNCTIONS_REGION}/serveLinks`,
    APPLE_TEAM_ID: 'DEVTEAM000',
    ANDROID_CERTIFICATE_SHA256: Array(32).fill('00').join(':'),
  };
}

/** The variables that point firebase-admin at the emulators. */
export function getEmulatorEnvironment({host, ports}: BackendAddresses) {
  return {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    // Otherwise google-auth-library probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}
