import { CreateProjectScreen } from './CreateProjectScreen';
import { ProjectOverviewScreen } from './ProjectOverviewScreen';

export const projectScreens = {
  CreateProject: CreateProjectScreen,
  ProjectHome: ProjectOverviewScreen,
};
