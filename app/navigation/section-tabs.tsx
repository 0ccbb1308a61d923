import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import { ActivityScreen } from '@/app/screens/activity/activity-screen';
import { SectionHomeScreen } from '@/app/screens/members/section-home-screen';
import { PlanScreen } from '@/app/screens/plan/plan-screen';
import { YouthListScreen } from '@/app/screens/youth/youth-list-screen';
import { FloatingTabBar } from '@/components/ui/floating-tab-bar';
import type { IconName } from '@/components/ui/icon';

import type { TabParamList } from './routes';
import { renderInSectionGate } from './section-layout';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => (
      <MaterialIcons aria-hidden name={icon} color={color} size={size} />
    ),
  };
}

export function SectionTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {/* The youth list has no gate: it shows its cached rows while the section is being read. */}
      <Tab.Screen
        name="YouthList"
        component={YouthListScreen}
        options={createTabOptions('Youth', 'groups')}
      />
      <Tab.Group screenLayout={renderInSectionGate}>
        <Tab.Screen
          name="Plan"
          component={PlanScreen}
          options={createTabOptions('Plan', 'checklist')}
        />
        <Tab.Screen
          name="Activity"
          component={ActivityScreen}
          options={createTabOptions('Activity', 'history')}
        />
        <Tab.Screen
          name="SectionHome"
          component={SectionHomeScreen}
          options={createTabOptions('Section', 'flag')}
        />
      </Tab.Group>
    </Tab.Navigator>
  );
}
