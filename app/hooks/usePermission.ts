import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { PermissionName, PermissionStatus } from '../ports/permissions';
import { useStoreSelector } from '../redux/hooks';

interface Permission {
  /** Undefined until the first check. Checked again on return from the system settings. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices().ports;
  const queryClient = useQueryClient();
  const isForeground = useStoreSelector(state => state.runtime.isForeground);
  const queryKey = ['permission', name];
  const { data } = useQuery({
    queryKey,
    queryFn: () => permissions.checkPermission(name),
    enabled: isForeground,
    staleTime: 0,
  });

  return {
    status: data,
    async requestPermission() {
      const status = await permissions.requestPermission(name);
      queryClient.setQueryData(queryKey, status);
      return status;
    },
    openSettings: () => permissions.openSettings(),
  };
}
