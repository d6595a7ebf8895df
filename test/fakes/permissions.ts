import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/permissions';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The user's answer to a system prompt. With `unanswered`, the prompt stays open. */
  promptAnswer: 'granted' | 'limited' | 'denied' | 'unanswered';
  promptedNames: PermissionName[];
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      camera: 'granted',
      microphone: 'granted',
      libraryAdd: 'granted',
      libraryManage: 'granted',
    },
    promptAnswer: 'granted',
    promptedNames: [],
    openSettingsCount: 0,
    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] !== 'undetermined') return permissions.statuses[name];
      permissions.promptedNames.push(name);
      if (permissions.promptAnswer === 'unanswered') return new Promise(() => {});
      permissions.statuses[name] = permissions.promptAnswer;
      return permissions.promptAnswer;
    },
    openSystemSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
