import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StorageService} from '../device';

export function createNativeStorage(): StorageService {
  return createAsyncStorage('anyspoke');
}
