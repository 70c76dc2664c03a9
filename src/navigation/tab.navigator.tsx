import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryScreen } from '../modules/history/screens/history/history.screen';
import { HomeScreen } from '../modules/home/screens/home/home.screen';
import { LiveScreen } from '../modules/live/screens/live/live.screen';
import { ReportsScreen } from '../modules/reports/screens/reports/reports.screen';
import { SettingsScreen } from '../modules/settings/screens/settings/settings.screen';
import { AppText, Icon, type IconName } from '../shared/components';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;
/** At a larger scale "Settings" does not fit a fifth of a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.15;

const Tab = createBottomTabNavigator<TabParamList>();

function createIconOptions(
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        color={focused ? 'primary' : 'textMuted'}
        size={25}
      />
    ),
  };
}

function renderTabLabel({
  focused,
  children,
}: {
  focused: boolean;
  children: string;
}): ReactElement {
  return (
    <AppText
      variant="label"
      color={focused ? 'primary' : 'textMuted'}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      numberOfLines={1}
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabel: renderTabLabel,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3 },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createIconOptions('home', 'home-outline')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createIconOptions('time', 'time-outline')}
      />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={createIconOptions('stats-chart', 'stats-chart-outline')}
      />
      <Tab.Screen
        name="Live"
        component={LiveScreen}
        options={createIconOptions('radio', 'radio-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions('settings', 'settings-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 12, lineHeight: 16 } });
