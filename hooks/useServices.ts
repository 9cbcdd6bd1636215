import {invariant} from 'es-toolkit';
import {createContext, useContext} from 'react';

import {Services} from 'services';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  invariant(services, 'useServices requires a ServicesContext provider');
  return services;
};
