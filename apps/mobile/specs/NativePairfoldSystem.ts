import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The Android calls that no installed library offers. */
export interface Spec extends TurboModule {
  /** Android 11 and later. */
  hasAllFilesAccess(): Promise<boolean>;
  /** Android 11 and later. */
  openAllFilesAccessSettings(): Promise<void>;
  /** Canonical paths of the mounted volumes. */
  listVolumePaths(): Promise<string[]>;
  getCanonicalPath(path: string): Promise<string>;
  /** rename(2). The message of a rejection contains the errno name. */
  renamePath(sourcePath: string, targetPath: string): Promise<void>;
  /** remove(3). The message of a rejection contains the errno name. */
  removePath(path: string): Promise<void>;
  /** fsync(2). The message of a rejection contains the errno name. */
  flushFile(path: string): Promise<void>;
  isCharging(): Promise<boolean>;
  /** Starts the task registered as `taskKey`, holds a wake lock, and resolves with a task ID. */
  startHeadlessTask(taskKey: string, timeoutMs: number): Promise<number>;
  finishHeadlessTask(taskId: number): void;
}

// React Native's documented form for a spec is a default export.
export default TurboModuleRegistry.getEnforcing<Spec>('PairfoldSystem');
