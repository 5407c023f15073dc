import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { xhrTransport } from '../api/xhrTransport';
import { useBackendClient } from '../context/AccountContext';
import { usePreferenceStore } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import {
  createImproveService,
  type ImproveService,
} from '../improve/improveService';
import { getBuiltinInfoQuery } from './useBuiltinInfo';

export function useImproveService(): ImproveService {
  const services = useServices();
  const preferences = usePreferenceStore();
  const backendClient = useBackendClient();
  const queryClient = useQueryClient();

  return useMemo(
    () =>
      createImproveService({
        services,
        preferences,
        backendClient,
        transport: xhrTransport,
        getBuiltinInfo: () =>
          queryClient.fetchQuery(getBuiltinInfoQuery(backendClient)),
      }),
    [services, preferences, backendClient, queryClient],
  );
}
