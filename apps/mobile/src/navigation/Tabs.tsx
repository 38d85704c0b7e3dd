import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { COLUMN_WIDTH } from '@sdt/design';
import { observer } from 'mobx-react-lite';
import type { ComponentType } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { useStores } from '../stores';
import { fontStyle, Icon, useTheme, type IconName } from '../ui';
import type { TabParams } from './routes';
import { tabs } from './screens';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;

const looks: Record<keyof TabParams, { title: string; icon: IconName }> = {
  Home: { title: t('common.tabs.home'), icon: 'home' },
  Host: { title: t('common.tabs.host'), icon: 'add' },
  MyTables: { title: t('common.tabs.myTables'), icon: 'tables' },
  Profile: { title: t('common.tabs.profile'), icon: 'person' },
};

export const Tabs = observer(function Tabs() {
  const waiting = useStores().myTables.waiting();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={({ route }) => {
        const { title, icon } = looks[route.name];
        const count = route.name === 'MyTables' ? waiting : 0;
        return {
          title,
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarIcon: ({ focused }) => (
            <Icon name={icon} size={24} color={focused ? 'accent' : 'muted'} />
          ),
          tabBarAccessibilityLabel: count > 0 ? t('common.tabWaiting', { title, count }) : title,
          tabBarBadge: count || undefined,
          tabBarBadgeStyle: { ...fontStyle('caption'), color: colors.onStrong },
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: fontStyle('caption'),
          tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2, paddingHorizontal: margin },
        };
      }}
    >
      {Object.entries(tabs).map(([name, screen]) => (
        <Tab.Screen key={name} name={name as keyof TabParams} component={screen as ComponentType} />
      ))}
    </Tab.Navigator>
  );
});
