import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { LocalSelection } from '../services/appServices';

export type TabParamList = {
  PairList: undefined;
  Activity: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Account: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LocalPicker: { editedPairId?: string };
  RemotePicker: { localSelection: LocalSelection; editedPairId?: string };
  PairDetail: { pairId: string };
  /** With `runId`, shows only that run. */
  Log: { pairId: string; runId?: string };
  SyncPreview: { pairId: string };
  DeletionReview: { pairId: string };
  UnsyncedFiles: { pairId: string };
  Filters: { pairId: string };
  RecentlyDeleted: undefined;
  Restore: undefined;
  Help: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  RouteName
>;
