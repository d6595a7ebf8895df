export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export interface DatabaseService {
  open: () => Promise<SqlDatabase>;
}

/** App storage: one private directory for shots and thumbnails. A `fileName` is relative to it. */
export interface FileStorage {
  getUri: (fileName: string) => string;
  /** Moves the temporary file at `sourceUri` into app storage. */
  moveFile: (sourceUri: string, fileName: string) => Promise<void>;
  /** Deletes a stored or temporary file. Resolves when the file is already missing. */
  deleteFile: (uri: string) => Promise<void>;
  /** Resolves to null when the file is missing. */
  getFileSizeBytes: (fileName: string) => Promise<number | null>;
  /** Deletes the capture, thumbnail and share files of earlier launches. Call before capturing. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Returns null when the system does not report it. */
  getFreeSpaceBytes: () => number | null;
}
