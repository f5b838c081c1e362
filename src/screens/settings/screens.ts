import { EditOrganisationScreen } from './EditOrganisationScreen';

export const settingsScreens = {
  EditOrganisation: EditOrganisationScreen,
};
