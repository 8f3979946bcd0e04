import type { ConflictChoice, SyncType } from '@pairfold/domain';

export type FileAction =
  | 'nothing'
  | 'upload'
  | 'download'
  | 'index_only'
  | 'conflict'
  | 'rename_remote_and_upload'
  | 'rename_local_and_download'
  | 'delete_remote'
  | 'delete_local'
  | 'drop_row'
  | 'list_as_missing';

type SideState = 'absent' | 'new' | 'unchanged' | 'changed' | 'deleted';
type Actions = [twoWay: FileAction, uploadOnly: FileAction, downloadOnly: FileAction];

/** The action for a file, by `local state/remote state`. Moves have been applied beforehand. */
// prettier-ignore
const DECISION_TABLE: Partial<Record<`${SideState}/${SideState}`, Actions>> = {
  //                      two-way          upload_only                 download_only
  'new/absent':          ['upload',        'upload',                   'nothing'],
  'absent/new':          ['download',      'nothing',                  'download'],
  'changed/unchanged':   ['upload',        'upload',                   'nothing'],
  'unchanged/changed':   ['download',      'nothing',                  'download'],
  'new/new':             ['conflict',      'rename_remote_and_upload', 'rename_local_and_download'],
  'changed/changed':     ['conflict',      'rename_remote_and_upload', 'rename_local_and_download'],
  'deleted/unchanged':   ['delete_remote', 'drop_row',                 'list_as_missing'],
  'unchanged/deleted':   ['delete_local',  'list_as_missing',          'drop_row'],
  'deleted/changed':     ['conflict',      'drop_row',                 'download'],
  'changed/deleted':     ['conflict',      'upload',                   'drop_row'],
  'deleted/deleted':     ['drop_row',      'drop_row',                 'drop_row'],
};

interface Content {
  /** Null for a local file that is known to be new or changed without a hash. */
  md5: string | null;
}

interface FileVersions {
  local: Content | null;
  remote: Content | null;
  row: Content | null;
}

function getSideState(file: Content | null, row: Content | null): SideState {
  if (!row) {
    return file ? 'new' : 'absent';
  }
  if (!file) {
    return 'deleted';
  }
  return file.md5 === row.md5 ? 'unchanged' : 'changed';
}

/** Compares content only: no decision depends on a clock. */
export function decideFileAction(
  { local, remote, row }: FileVersions,
  syncType: SyncType,
): FileAction {
  if (local?.md5 && local.md5 === remote?.md5) {
    return 'index_only';
  }
  const actions = DECISION_TABLE[`${getSideState(local, row)}/${getSideState(remote, row)}`];
  if (!actions) {
    return 'nothing';
  }
  const [twoWay, uploadOnly, downloadOnly] = actions;
  if (syncType === 'upload_only') {
    return uploadOnly;
  }
  return syncType === 'download_only' ? downloadOnly : twoWay;
}

/**
 * The choice that a two-way type makes by itself, or null when it asks the user. An edit survives
 * a deletion, which is what `keep_both` means when one side is deleted.
 */
export function getAutomaticChoice(
  { local, remote }: FileVersions,
  syncType: SyncType,
): ConflictChoice | null {
  if (syncType === 'two_way_confirm') {
    return null;
  }
  if (!local || !remote) {
    return 'keep_both';
  }
  return syncType === 'two_way_upload' ? 'keep_local' : 'keep_remote';
}
