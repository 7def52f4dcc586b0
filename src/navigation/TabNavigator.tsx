import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/atoms/Icon';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { getTextStyle } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  label: string,
  icon: 'chatbubble-ellipses' | 'time' | 'settings',
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'secondaryText'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: getTextStyle('caption', 500),
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', 'chatbubble-ellipses')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions('History', 'time')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
