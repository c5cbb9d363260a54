import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StorageService} from '../storage';

export function createNativeStorage(): StorageService {
  return createAsyncStorage('anyspoke');
}
