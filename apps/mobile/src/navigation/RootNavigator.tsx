import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { DeletionReviewScreen } from '../screens/DeletionReview/DeletionReviewScreen';
import { FiltersScreen } from '../screens/Filters/FiltersScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { LocalPickerScreen } from '../screens/LocalPicker/LocalPickerScreen';
import { LogScreen } from '../screens/Log/LogScreen';
import { PairDetailScreen } from '../screens/PairDetail/PairDetailScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { RemotePickerScreen } from '../screens/RemotePicker/RemotePickerScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { SyncPreviewScreen } from '../screens/SyncPreview/SyncPreviewScreen';
import { UnsyncedFilesScreen } from '../screens/UnsyncedFiles/UnsyncedFilesScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

/** A notification about another pair opens a new screen, without the open screen's state. */
function getPairId({ params }: { params: { pairId: string } }): string {
  return params.pairId;
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppStore('account', ({ status }) => status === 'signed_in');
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: styles.card }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="LocalPicker" component={LocalPickerScreen} />
          <Stack.Screen name="RemotePicker" component={RemotePickerScreen} />
          <Stack.Screen name="PairDetail" component={PairDetailScreen} getId={getPairId} />
          <Stack.Screen name="DeletionReview" component={DeletionReviewScreen} getId={getPairId} />
          <Stack.Screen name="Log" component={LogScreen} />
          <Stack.Screen name="SyncPreview" component={SyncPreviewScreen} />
          <Stack.Screen name="UnsyncedFiles" component={UnsyncedFilesScreen} />
          <Stack.Screen name="Filters" component={FiltersScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </>
      ) : (
        <Stack.Screen name="Account" component={AccountScreen} />
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
