import { TimelineScreen } from './TimelineScreen';

export const timelineScreens = {
  Timeline: TimelineScreen,
};
