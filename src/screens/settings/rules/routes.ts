import type { RouteTable } from '../../../components';
import type { RuleSection } from '../../../domain/rules/catalogue';
import { RuleHistoryScreen } from './RuleHistoryScreen';
import { RuleSectionScreen } from './RuleSectionScreen';
import { RulesScreen } from './RulesScreen';

export type RuleParams = {
  Rules: undefined;
  RuleSection: { section: RuleSection };
  RuleHistory: undefined;
};

export const ruleRoutes: RouteTable<RuleParams> = {
  Rules: { title: 'rules.title', path: 'rules', screen: () => RulesScreen },
  RuleSection: { title: 'rules.title', path: 'rules/:section', screen: () => RuleSectionScreen },
  RuleHistory: { title: 'rules.history.title', path: 'rule-history', screen: () => RuleHistoryScreen },
};
