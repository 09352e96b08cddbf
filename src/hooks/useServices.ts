import { useContext } from 'react';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
