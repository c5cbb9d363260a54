import {Linking} from 'react-native';
import {createNativeDialer} from './dialer';

it('opens a tel: URL', async () => {
  await createNativeDialer().dialNumber('+15035550177');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15035550177');
});
