import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { PlayBillingModule } from '../../../modules/store-billing/src/playBillingModule';
import type { StoreKitModule } from '../../../modules/store-billing/src/storeKitModule';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';
import type { StoreBilling } from './storeBilling';

const NATIVE_MODULE_NAME = 'StoreBilling';

export function createNativeStoreBilling(): StoreBilling {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule<StoreKitModule>(NATIVE_MODULE_NAME))
    : createPlayBilling(requireNativeModule<PlayBillingModule>(NATIVE_MODULE_NAME));
}
