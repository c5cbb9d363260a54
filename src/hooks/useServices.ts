import {useContext} from 'react';
import type {Services} from '../services';
import {ServicesContext} from '../services/ServicesContext';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
