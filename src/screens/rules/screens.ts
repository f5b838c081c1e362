import { RulesScreen } from './RulesScreen';

export const ruleScreens = {
  Rules: RulesScreen,
};
