import { EnterInviteCodeScreen } from './EnterInviteCodeScreen';
import { InvitePartnerScreen } from './InvitePartnerScreen';
import { InviteStaffScreen } from './InviteStaffScreen';
import { PartnerDetailsScreen } from './PartnerDetailsScreen';
import { PartnersScreen } from './PartnersScreen';
import { ProjectTeamScreen } from './ProjectTeamScreen';
import { StaffScreen } from './StaffScreen';

export const peopleScreens = {
  EnterInviteCode: EnterInviteCodeScreen,
  InvitePartner: InvitePartnerScreen,
  InviteStaff: InviteStaffScreen,
  PartnerDetails: PartnerDetailsScreen,
  Partners: PartnersScreen,
  ProjectTeam: ProjectTeamScreen,
  Staff: StaffScreen,
};
