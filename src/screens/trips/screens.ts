import { EditExpenseItemScreen } from './EditExpenseItemScreen';
import { EditTripScreen } from './EditTripScreen';
import { ExpenseReportScreen } from './ExpenseReportScreen';
import { ExpenseReviewScreen } from './ExpenseReviewScreen';
import { TripScreen } from './TripScreen';
import { TripsScreen } from './TripsScreen';

export const tripScreens = {
  Trips: TripsScreen,
  Trip: TripScreen,
  EditTrip: EditTripScreen,
  ExpenseReport: ExpenseReportScreen,
  EditExpenseItem: EditExpenseItemScreen,
  ExpenseReview: ExpenseReviewScreen,
};
