import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { BpmImportScreen } from '../../screens/BpmImportScreen';
import { DashboardScreen } from '../../screens/DashboardScreen';
import { LicencesScreen } from '../../screens/LicencesScreen';
import { MusicPickerScreen } from '../../screens/MusicPickerScreen';
import { ProgressScreen } from '../../screens/ProgressScreen';
import { RunDetailScreen } from '../../screens/RunDetailScreen';
import { RunHistoryScreen } from '../../screens/RunHistoryScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { SongBpmListScreen } from '../../screens/SongBpmListScreen';
import { WatchPairingScreen } from '../../screens/WatchPairingScreen';
import type { IconName } from '../base/Icon';
import { layout } from '../base/layout';
import type { ScreenParams } from './screenParams';
import { TabIcon } from './TabIcon';

const TAB_BAR_HEIGHT = 60;
const STACK_OPTIONS = { headerShown: false };

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator<ScreenParams>();

function DashboardStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="MusicPicker" component={MusicPickerScreen} />
    </Stack.Navigator>
  );
}

function HistoryStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RunHistory" component={RunHistoryScreen} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} />
    </Stack.Navigator>
  );
}

function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="WatchPairing" component={WatchPairingScreen} />
      <Stack.Screen name="SongBpmList" component={SongBpmListScreen} />
      <Stack.Screen name="BpmImport" component={BpmImportScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}

function createTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <TabIcon name={icon} isFocused={focused} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarShowLabel: false,
        tabBarIconStyle: layout.fill,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 0, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="DashboardTab"
        component={DashboardStack}
        options={createTabOptions(t('tabs.dashboard'), 'home')}
      />
      <Tabs.Screen
        name="HistoryTab"
        component={HistoryStack}
        options={createTabOptions(t('tabs.history'), 'time')}
      />
      <Tabs.Screen
        name="ProgressTab"
        component={ProgressScreen}
        options={createTabOptions(t('tabs.progress'), 'trending-up')}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={createTabOptions(t('tabs.settings'), 'settings-sharp')}
      />
    </Tabs.Navigator>
  );
}
