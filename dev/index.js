// Must load first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import {registerApp} from '../src/registerApp';
import {createDebugServices} from './native/createDebugServices';

registerApp(createDebugServices());
