import { TimesheetApprovalsScreen } from './TimesheetApprovalsScreen';
import { TimesheetReviewScreen } from './TimesheetReviewScreen';

export const approvalScreens = {
  TimesheetApprovals: TimesheetApprovalsScreen,
  TimesheetReview: TimesheetReviewScreen,
};
