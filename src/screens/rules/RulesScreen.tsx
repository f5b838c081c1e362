import type { StaticScreenProps } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { RuleCard } from './RuleCard';
import { RULE_KEYS } from './rules';

type Props = StaticScreenProps<{
  /** Shown first. */
  rule?: string;
}>;

export function RulesScreen({ route }: Props) {
  // A link without a query has no parameters at all.
  const selectedKey = RULE_KEYS.find((key) => key === route.params?.rule);
  return (
    <Screen header={<ScreenHeader title="Rules" subtitle="Horizon Europe model grant agreement" />}>
      <ScreenScrollView>
        {selectedKey && (
          <>
            <RuleCard ruleKey={selectedKey} />
            <Section title="Other rules" />
          </>
        )}
        {RULE_KEYS.filter((key) => key !== selectedKey).map((key) => (
          <RuleCard key={key} ruleKey={key} />
        ))}
        <Notice
          tone="info"
          title="Your own grant agreement decides"
          message="Consorta covers actual-cost grants with accounts in euros. It does not support lump-sum or unit-cost grants."
        />
      </ScreenScrollView>
    </Screen>
  );
}
