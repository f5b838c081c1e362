import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCurrentUser } from '../hooks/session';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { QueueScreen } from '../screens/support/QueueScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TabBar } from './TabBar';

const useIsSupportAgent = () => useCurrentUser().isSupportAgent;

// An agent without an organisation has no projects, so their first tab is Queue.
function useHasProjectsTab(): boolean {
  const { orgId, isSupportAgent } = useCurrentUser();
  return orgId !== null || !isSupportAgent;
}

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Projects: { screen: ProjectsScreen, if: useHasProjectsTab },
    Queue: { screen: QueueScreen, if: useIsSupportAgent },
    Support: SupportScreen,
    Settings: AccountScreen,
  },
});
