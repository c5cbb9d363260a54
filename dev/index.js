// Must load first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {registerApp} from '../src/registerApp';
import {createDebugServices} from './native/createDebugServices';

registerApp(createDebugServices());
