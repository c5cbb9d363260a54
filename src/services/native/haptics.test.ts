import {trigger} from 'react-native-haptic-feedback';
import {createNativeHaptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
] as const)('triggers %s as %s', (kind, expectedType) => {
  createNativeHaptics().triggerFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
