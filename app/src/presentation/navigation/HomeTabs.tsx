import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { TEXT_VARIANTS } from '../constants/theme';
import { useTotalUnreadCount } from '../hooks/useCircles';
import { useColors } from '../hooks/useTheme';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CirclesScreen } from '../screens/circles/CirclesScreen';
import { formatBadgeCount } from '../screens/circles/format';
import { MeScreen } from '../screens/me/MeScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { MiniPlayer } from '../screens/viewer/audio/MiniPlayer';
import type { HomeTabParams } from './route-params';
import { FilesStack } from './stacks/FilesStack';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<HomeTabParams>();

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} color={focused ? 'brand' : 'textSecondary'} />
    ),
  };
}

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return (
    <>
      <MiniPlayer />
      <BottomTabBar {...props} />
    </>
  );
}

export function HomeTabs(): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unreadCount = useTotalUnreadCount();
  const unreadBadgeOptions = unreadCount > 0 && {
    tabBarAccessibilityLabel: t('circles.tabLabel', { count: unreadCount }),
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarBadgeStyle: { color: colors.onBrand },
  };
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: TEXT_VARIANTS.tiny,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tabs.Screen
        name="Files"
        component={FilesStack}
        options={createTabOptions(t('tabs.Files'), 'folder', 'folder-outline')}
      />
      <Tabs.Screen
        name="Photos"
        component={PhotosScreen}
        options={createTabOptions(t('tabs.Photos'), 'image-multiple', 'image-multiple-outline')}
      />
      <Tabs.Screen
        name="Circles"
        component={CirclesScreen}
        options={{
          ...createTabOptions(t('tabs.Circles'), 'account-group', 'account-group-outline'),
          ...unreadBadgeOptions,
        }}
      />
      <Tabs.Screen
        name="Backup"
        component={BackupScreen}
        options={createTabOptions(t('tabs.Backup'), 'shield-sync', 'shield-sync-outline')}
      />
      <Tabs.Screen
        name="Me"
        component={MeScreen}
        options={createTabOptions(t('tabs.Me'), 'account-circle', 'account-circle-outline')}
      />
    </Tabs.Navigator>
  );
}
