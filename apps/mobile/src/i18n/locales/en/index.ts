import account from './account.json';
import activity from './activity.json';
import common from './common.json';
import conflict from './conflict.json';
import deletionReview from './deletionReview.json';
import filters from './filters.json';
import help from './help.json';
import localPicker from './localPicker.json';
import log from './log.json';
import notifications from './notifications.json';
import pair from './pair.json';
import pairDetail from './pairDetail.json';
import pairList from './pairList.json';
import recentlyDeleted from './recentlyDeleted.json';
import remotePicker from './remotePicker.json';
import restore from './restore.json';
import settings from './settings.json';
import syncPreview from './syncPreview.json';
import syncType from './syncType.json';
import unsyncedFiles from './unsyncedFiles.json';

export const translation = {
  account,
  activity,
  common,
  conflict,
  deletionReview,
  filters,
  help,
  localPicker,
  log,
  notifications,
  pair,
  pairDetail,
  pairList,
  recentlyDeleted,
  remotePicker,
  restore,
  settings,
  syncPreview,
  syncType,
  unsyncedFiles,
};
