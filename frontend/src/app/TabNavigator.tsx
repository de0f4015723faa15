import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { createTabIcon, TabBar } from '../components/TabBar';
import { useSession } from '../shared/stores/session';
import { renderScreen } from './renderScreen';
import { getScreens, type TabParamList } from './routes';
import { useTabBadges } from './useTabBadges';

const Tab = createBottomTabNavigator<TabParamList>();
const tabScreens = getScreens('tabs');

const PATIENT_TABS = [
  { name: 'Home', icon: createTabIcon('home-variant', 'home-variant-outline') },
  { name: 'Appointments', icon: createTabIcon('calendar-blank', 'calendar-blank-outline') },
  { name: 'Messages', icon: createTabIcon('message-text', 'message-text-outline') },
  { name: 'Records', icon: createTabIcon('folder-heart', 'folder-heart-outline') },
  { name: 'Billing', icon: createTabIcon('credit-card', 'credit-card-outline') },
] as const;

const STAFF_TABS = [
  { name: 'Inbox', icon: createTabIcon('inbox-multiple', 'inbox-multiple-outline') },
  { name: 'Schedule', icon: createTabIcon('calendar-blank', 'calendar-blank-outline') },
  { name: 'Tasks', icon: createTabIcon('clipboard-check', 'clipboard-check-outline') },
  { name: 'Settings', icon: createTabIcon('cog', 'cog-outline') },
] as const;

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { role } = useSession();
  const badges = useTabBadges();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {(role === 'patient' ? PATIENT_TABS : STAFF_TABS).map(({ name, icon }) => {
        const component = tabScreens[name];
        return (
          component && (
            <Tab.Screen
              key={name}
              name={name}
              component={component}
              layout={renderScreen}
              options={{
                title: t(`common.tabs.${name}`),
                tabBarIcon: icon,
                tabBarBadge: badges[name] || undefined,
              }}
            />
          )
        );
      })}
    </Tab.Navigator>
  );
}
