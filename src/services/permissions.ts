/** `libraryAdd` allows adding to the photo library, and `libraryManage` allows deleting from it. */
export type PermissionName = 'camera' | 'microphone' | 'libraryAdd' | 'libraryManage';

/**
 * `undetermined` means that a request can still show the system prompt; after `denied`, only the
 * system settings can grant it. `limited` occurs for `libraryManage` only.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Prompts if the system allows it. Resolves when the user answers; a refusal is `denied`. */
  request: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => void;
}
