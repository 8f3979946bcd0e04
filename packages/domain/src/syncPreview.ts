export type PlannedChangeKind =
  | 'upload'
  | 'download'
  | 'move_local'
  | 'move_remote'
  | 'create_local_directory'
  | 'create_remote_directory'
  | 'delete_local'
  | 'delete_remote'
  | 'held_deletion'
  | 'conflict';

/** One user-visible step of the plan that the next run would execute. */
export interface PlannedChange {
  kind: PlannedChangeKind;
  relativePath: string;
  /** Set for moves. */
  previousPath: string | null;
  isDirectory: boolean;
  size: number;
}
