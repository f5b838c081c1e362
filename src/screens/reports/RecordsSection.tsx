import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getStatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';

type Props = {
  statement: Schema<'FinancialStatement'>;
  hasEarlierPeriod: boolean;
};

export function RecordsSection({ statement, hasEarlierPeriod }: Props) {
  const navigation = useNavigation();
  const { projectId, periodId, orgId, breakdown } = statement;
  return (
    <Section title="Records">
      <ListCard>
        {!statement.isSuperseded && (
          <ListRow
            title="Cost items"
            subtitle={`${formatCount(breakdown.costItems.length, 'item')} in this statement`}
            leading={<IconTile icon="receipt" />}
            onPress={() => navigation.navigate('CostItems', { projectId, periodId })}
          />
        )}
        {hasEarlierPeriod && (
          <ListRow
            title="Adjustments"
            subtitle={`${formatCount(breakdown.adjustments.length, 'correction')} of earlier periods`}
            leading={<IconTile icon="swap-vertical" />}
            onPress={() => navigation.navigate('Adjustments', getStatementParams(statement))}
          />
        )}
        <ListRow
          title="Budget"
          subtitle="Planned and claimed so far"
          leading={<IconTile icon="pie-chart" />}
          onPress={() => navigation.navigate('Budget', { projectId, orgId })}
        />
        <ListRow
          title="Rules"
          subtitle="What the grant agreement requires"
          leading={<IconTile icon="book" />}
          onPress={() => navigation.navigate('Rules', {})}
        />
      </ListCard>
    </Section>
  );
}
