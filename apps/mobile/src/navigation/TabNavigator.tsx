import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../components/iconComponent';
import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { PairListScreen } from '../screens/PairList/PairListScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes';
import { useNotificationTarget } from './useNotificationTarget';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Icon: IconComponent): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  useNotificationTarget();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
    >
      <Tab.Screen
        name="PairList"
        component={PairListScreen}
        options={createTabOptions(t('common.tabs.pairList'), FolderSync)}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={createTabOptions(t('common.tabs.activity'), History)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}
