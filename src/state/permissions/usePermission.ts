import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '../../services/permissions';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../StoresContext';

export interface Permission {
  status: PermissionStatus;
  /** Shows the system prompt, or opens the system settings when it can no longer be shown. */
  requestAccess: () => void;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useStores();
  const { openSystemSettings } = useServices().permissions;
  const status = useStore(permissions.state, (statuses) => statuses[name]);

  function requestAccess(): void {
    if (status === 'undetermined') void permissions.request(name);
    else openSystemSettings();
  }

  return { status, requestAccess };
}
