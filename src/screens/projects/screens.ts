import { CreateProjectScreen } from './CreateProjectScreen';
import { EditProjectScreen } from './EditProjectScreen';
import { ProjectOverviewScreen } from './ProjectOverviewScreen';

export const projectScreens = {
  CreateProject: CreateProjectScreen,
  EditProject: EditProjectScreen,
  ProjectHome: ProjectOverviewScreen,
};
