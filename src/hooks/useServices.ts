import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';
import type { AppServices } from '../services/AppServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  invariant(services, 'useServices requires a ServicesContext provider');
  return services;
}
