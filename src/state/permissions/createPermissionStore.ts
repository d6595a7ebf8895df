import { createStore } from 'zustand/vanilla';
import type { PermissionName, Permissions, PermissionStatus } from '../../services/permissions';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import type { Services } from '../../services/Services';
import { addForegroundListener } from '../addForegroundListener';

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface PermissionStore {
  /** Refreshed on foreground, because the user can change it in the system settings. */
  state: ReadonlyStore<PermissionStatuses>;
  /** Never rejects: after a failure, resolves to the last known status. */
  request: (name: PermissionName) => Promise<PermissionStatus>;
  dispose: () => void;
}

async function readStatuses(permissions: Permissions): Promise<PermissionStatuses> {
  const [camera, microphone, libraryAdd, libraryManage] = await Promise.all([
    permissions.getStatus('camera'),
    permissions.getStatus('microphone'),
    permissions.getStatus('libraryAdd'),
    permissions.getStatus('libraryManage'),
  ]);
  return { camera, microphone, libraryAdd, libraryManage };
}

export async function createPermissionStore({
  permissions,
  lifecycle,
  system,
}: Pick<Services, 'permissions' | 'lifecycle' | 'system'>): Promise<PermissionStore> {
  const initialStatuses = await readStatuses(permissions);
  const state = createStore(() => initialStatuses);

  const dispose = addForegroundListener(lifecycle, () => {
    readStatuses(permissions).then(
      (statuses) => state.setState(statuses),
      (error: unknown) => system.logError('refreshPermissions', error),
    );
  });

  async function request(name: PermissionName): Promise<PermissionStatus> {
    try {
      state.setState({ [name]: await permissions.request(name) });
    } catch (error) {
      system.logError(`requestPermission(${name})`, error);
    }
    return state.getState()[name];
  }

  return { state, request, dispose };
}
