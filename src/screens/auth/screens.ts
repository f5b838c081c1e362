import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';
import { AccountSetupScreen } from './AccountSetupScreen';

export const signInScreens = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};

export const onboardingScreens = {
  Onboarding: AccountSetupScreen,
};
