import { NewRequestScreen } from './NewRequestScreen';
import { RequestScreen } from './RequestScreen';

export const supportScreens = {
  NewSupportRequest: NewRequestScreen,
  SupportRequest: RequestScreen,
};
