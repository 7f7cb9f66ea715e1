import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, typography } from '../globalStyles';
import { usePermissions } from '../hooks/useMembership';
import { ChainsPage } from '../pages/chains/ChainsPage';
import { MorePage } from '../pages/more/MorePage';
import { TasksPage } from '../pages/tasks/TasksPage';
import { DashboardPage } from '../pages/dashboard/DashboardPage';
import { PlansPage } from '../pages/plans/PlansPage';
import { Icon } from '../widgets/Icon';
import { ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

// `icon` is the filled glyph of the selected tab; the others show its outline.
const TABS = [
  { name: ROUTES.DASHBOARD, component: DashboardPage, key: 'dashboard', icon: 'view-dashboard' },
  { name: ROUTES.CHAINS, component: ChainsPage, key: 'chains', icon: 'store' },
  {
    name: ROUTES.PLANS,
    component: PlansPage,
    key: 'plans',
    icon: 'chart-box',
    permission: 'canReadPlans',
  },
  { name: ROUTES.TASKS, component: TasksPage, key: 'tasks', icon: 'clipboard-check' },
  { name: ROUTES.MORE, component: MorePage, key: 'more', icon: 'dots-horizontal-circle' },
];

const createIconRenderer = icon =>
  function renderIcon({ focused, color }) {
    return <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />;
  };

export const TabNavigator = () => {
  const { t } = useTranslation();
  const permissions = usePermissions();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.filter(({ permission }) => !permission || permissions[permission]).map(tab => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={{
            title: t(`common.tabs.${tab.key}`),
            tabBarAccessibilityLabel: t(`common.tabs.${tab.key}`),
            tabBarIcon: createIconRenderer(tab.icon),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  label: { ...typography.small, marginHorizontal: -5, maxWidth: 80 },
});
