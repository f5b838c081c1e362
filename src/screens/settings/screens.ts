import { CreateOrganisationScreen } from '../auth/CreateOrganisationScreen';
import { EditOrganisationScreen } from './EditOrganisationScreen';

export const settingsScreens = {
  // Also a screen of Onboarding, which a support agent skips.
  CreateOrganisation: CreateOrganisationScreen,
  EditOrganisation: EditOrganisationScreen,
};
