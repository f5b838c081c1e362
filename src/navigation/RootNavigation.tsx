import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { attachmentScreens } from '../screens/attachments/screens';
import { onboardingScreens, signInScreens } from '../screens/auth/screens';
import { costItemScreens } from '../screens/costItems/screens';
import { documentScreens } from '../screens/documents/screens';
import { historyScreens } from '../screens/history/screens';
import { budgetScreens } from '../screens/budget/screens';
import { peopleScreens } from '../screens/people/screens';
import { personnelScreens } from '../screens/personnel/screens';
import { planScreens } from '../screens/plan/screens';
import { projectScreens } from '../screens/projects/screens';
import { reportScreens } from '../screens/reports/screens';
import { adjustmentScreens } from '../screens/adjustments/screens';
import { ruleScreens } from '../screens/rules/screens';
import { settingsScreens } from '../screens/settings/screens';
import { supportScreens } from '../screens/support/screens';
import { approvalScreens } from '../screens/approvals/screens';
import { importScreens } from '../screens/imports/screens';
import { offlineScreens } from '../screens/offline/screens';
import { timesheetScreens } from '../screens/timesheets/screens';
import { timelineScreens } from '../screens/timeline/screens';
import { tripScreens } from '../screens/trips/screens';
import { useSessionStore } from '../store/sessionStore';
import { useAppTheme } from '../theme/theme';
import { LINKING, navigationRef, openPendingLink } from './linking';
import { MainTabs } from './MainTabs';
import { ScreenProviders } from './ScreenProviders';
import { getSessionStage } from './sessionStage';

const useSessionStage = () => useSessionStore(({ session }) => getSessionStage(session));
const useIsSignedOut = () => useSessionStage() === 'signedOut';
const useIsOnboarding = () => useSessionStage() === 'onboarding';
const useIsReady = () => useSessionStage() === 'ready';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, title: 'Consorta' },
  screenLayout: ({ children }) => <ScreenProviders>{children}</ScreenProviders>,
  groups: {
    Ready: {
      if: useIsReady,
      screens: {
        Tabs: MainTabs,
        ...projectScreens,
        ...planScreens,
        ...timelineScreens,
        ...budgetScreens,
        ...peopleScreens,
        ...timesheetScreens,
        ...approvalScreens,
        ...personnelScreens,
        ...importScreens,
        ...tripScreens,
        ...costItemScreens,
        ...attachmentScreens,
        ...documentScreens,
        ...reportScreens,
        ...adjustmentScreens,
        ...ruleScreens,
        ...supportScreens,
        ...offlineScreens,
        ...historyScreens,
        ...settingsScreens,
      },
    },
    Onboarding: { if: useIsOnboarding, screens: onboardingScreens },
    SignedOut: { if: useIsSignedOut, screens: signInScreens },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's interface
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation() {
  return (
    <Navigation
      ref={navigationRef}
      theme={useAppTheme().navigationTheme}
      linking={LINKING}
      onStateChange={openPendingLink}
    />
  );
}
