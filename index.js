// Must load first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import {
  APPLE_PAY_MERCHANT_ID,
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  GOOGLE_PAY_ENVIRONMENT,
  GOOGLE_PAY_GATEWAY,
  GOOGLE_PAY_GATEWAY_MERCHANT_ID,
  MERCHANT_COUNTRY_CODE,
} from '@env';
import {parseAppSettings} from './src/config/appSettings';
import {createNativeServices} from './src/createNativeServices';
import {registerApp} from './src/registerApp';

const settings = parseAppSettings({
  APPLE_PAY_MERCHANT_ID,
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  GOOGLE_PAY_ENVIRONMENT,
  GOOGLE_PAY_GATEWAY,
  GOOGLE_PAY_GATEWAY_MERCHANT_ID,
  MERCHANT_COUNTRY_CODE,
});

registerApp(createNativeServices(settings));
