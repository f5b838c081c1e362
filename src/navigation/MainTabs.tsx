import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Projects: ProjectsScreen,
    Settings: AccountScreen,
  },
});
