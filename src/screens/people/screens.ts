import { EnterInviteCodeScreen } from './EnterInviteCodeScreen';
import { InvitePartnerScreen } from './InvitePartnerScreen';
import { InviteStaffScreen } from './InviteStaffScreen';
import { PartnersScreen } from './PartnersScreen';
import { ProjectTeamScreen } from './ProjectTeamScreen';
import { StaffScreen } from './StaffScreen';

export const peopleScreens = {
  EnterInviteCode: EnterInviteCodeScreen,
  InvitePartner: InvitePartnerScreen,
  InviteStaff: InviteStaffScreen,
  Partners: PartnersScreen,
  ProjectTeam: ProjectTeamScreen,
  Staff: StaffScreen,
};
