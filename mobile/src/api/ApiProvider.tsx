import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { usePlatform } from '../platform';
import { ApiContext } from './ApiContext';
import { createApiServices } from './apiServices';

export function ApiProvider({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const [services] = useState(() => createApiServices(platform));
  useEffect(() => services.startServices(), [services]);

  return (
    <ApiContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
