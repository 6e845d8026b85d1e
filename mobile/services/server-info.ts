import { useQuery } from '@tanstack/react-query';
import { api } from './api';

/** Whether the catalogue is the demo, and where the web map's tiles come from. */
export function useServerInfo() {
  return useQuery({
    queryKey: ['info'],
    queryFn: ({ signal }) => api.info(signal),
    meta: { offline: true },
  }).data;
}
