import { createContext, use } from 'react';
import type { ApiClient } from './apiClient';
import type { ApiServices } from './apiServices';
import type { Session } from './session';

export const ApiContext = createContext<ApiServices | null>(null);

export function useApiServices(): ApiServices {
  const services = use(ApiContext);
  if (!services) throw new Error('useApiServices requires an ApiProvider');
  return services;
}

export function useApi(): ApiClient {
  return useApiServices().api;
}

export function useSession(): Pick<Session, 'startSession' | 'signOut'> {
  return useApiServices().session;
}
