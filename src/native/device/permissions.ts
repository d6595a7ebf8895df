import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as MediaLibrary from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { PermissionName, Permissions, PermissionStatus } from '../../services/permissions';
import { runLogged } from '../logError';

interface PermissionAdapter {
  getStatus: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
}

const ANDROID_11_API_LEVEL = 30;

const CAMERA_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createLibraryAdapter({ isWriteOnly }: { isWriteOnly: boolean }): PermissionAdapter {
  async function queryStatus(
    query: typeof MediaLibrary.getPermissionsAsync,
  ): Promise<PermissionStatus> {
    // From Android 11, an app needs no permission for its own assets. expo-media-library would
    // still ask for access to all of the user's media on Android 11 and 12.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return 'granted';
    const response = await query(isWriteOnly);
    return !isWriteOnly && response.accessPrivileges === 'limited' ? 'limited' : toStatus(response);
  }

  return {
    getStatus: () => queryStatus(MediaLibrary.getPermissionsAsync),
    request: () => queryStatus(MediaLibrary.requestPermissionsAsync),
  };
}

const ADAPTERS: Record<PermissionName, PermissionAdapter> = {
  camera: {
    getStatus: async () => CAMERA_STATUSES[VisionCamera.cameraPermissionStatus],
    request: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  },
  microphone: {
    getStatus: async () => toStatus(await getRecordingPermissionsAsync()),
    request: async () => toStatus(await requestRecordingPermissionsAsync()),
  },
  libraryAdd: createLibraryAdapter({ isWriteOnly: true }),
  libraryManage: createLibraryAdapter({ isWriteOnly: false }),
};

export const permissions: Permissions = {
  getStatus: (name) => ADAPTERS[name].getStatus(),
  async request(name) {
    const status = await ADAPTERS[name].request();
    // Android allows another prompt after the first refusal.
    return status === 'undetermined' ? 'denied' : status;
  },
  openSystemSettings: () => void runLogged('openSettings', () => Linking.openSettings()),
};
