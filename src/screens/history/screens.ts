import { HistoryScreen } from './HistoryScreen';

export const historyScreens = {
  History: HistoryScreen,
};
