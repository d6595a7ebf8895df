import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseService } from '../../services/storage';

export const database: DatabaseService = {
  open: () => openDatabaseAsync('gesture-selfie-camera.db'),
};
