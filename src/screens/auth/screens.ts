import { AccountSetupScreen } from './AccountSetupScreen';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const signInScreens = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};

export const onboardingScreens = {
  Onboarding: AccountSetupScreen,
  CreateOrganisation: CreateOrganisationScreen,
};
