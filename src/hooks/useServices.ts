import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';
import type { DeviceServices } from '../services/AppServices';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = useContext(ServicesContext);
  invariant(services, 'useServices requires a ServicesContext provider');
  return services;
}
