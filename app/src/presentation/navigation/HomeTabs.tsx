import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { useTotalUnreadCount } from '../hooks/useCircles';
import { TabBarContext } from '../hooks/useHiddenTabBar';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CirclesScreen } from '../screens/circles/CirclesScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { MiniPlayer } from '../screens/viewer/audio/MiniPlayer';
import type { HomeTabParams } from './route-params';
import { FilesStack } from './stacks/FilesStack';

const TAB_BAR_HEIGHT = 56;
/** Five labels still fit a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.2;

const Tabs = createBottomTabNavigator<HomeTabParams>();

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <>
        <Icon name={focused ? focusedIcon : icon} color={focused ? 'brand' : 'textSecondary'} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <CountBadge isSmall count={badgeCount} />
          </View>
        )}
      </>
    ),
    tabBarLabel: ({ focused }) => (
      <ThemedText
        variant="tiny"
        color={focused ? 'brand' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {title}
      </ThemedText>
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
  const insets = useSafeAreaInsets();
  const [isTabBarHidden, setIsTabBarHidden] = useState(false);
  const unreadCount = useTotalUnreadCount();
  const unreadLabelOptions = unreadCount > 0 && {
    tabBarAccessibilityLabel: t('circles.tabLabel', { count: unreadCount }),
  };
  return (
    <TabBarContext value={setIsTabBarHidden}>
      <Tabs.Navigator
        tabBar={props => !isTabBarHidden && renderTabBar(props)}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarButtonTestID: `tab-${route.name}`,
          tabBarLabelPosition: 'below-icon',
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
            ...createTabOptions(
              t('tabs.Circles'),
              'account-group',
              'account-group-outline',
              unreadCount,
            ),
            ...unreadLabelOptions,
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
    </TabBarContext>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -3, left: '60%', width: 40, alignItems: 'flex-start' },
});
