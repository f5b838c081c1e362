import { DeliverableScreen } from './DeliverableScreen';
import { DeliverablesScreen } from './DeliverablesScreen';
import { EditDeliverableScreen } from './EditDeliverableScreen';
import { EditWorkPackageScreen } from './EditWorkPackageScreen';
import { WorkPackagesScreen } from './WorkPackagesScreen';

export const planScreens = {
  WorkPackages: WorkPackagesScreen,
  EditWorkPackage: EditWorkPackageScreen,
  Deliverables: DeliverablesScreen,
  Deliverable: DeliverableScreen,
  EditDeliverable: EditDeliverableScreen,
};
