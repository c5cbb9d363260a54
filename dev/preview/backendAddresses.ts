import {getBackendAddresses} from '../backend/addresses';

export const addresses = getBackendAddresses(
  Number(import.meta.env.VITE_BACKEND_BASE_PORT),
);
