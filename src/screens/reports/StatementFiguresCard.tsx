import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { STATEMENT_CATEGORIES } from '@consorta/domain/statementFigures';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListCard } from '../../components/Card';
import type { Schema } from '../../lib/apiContract';
import { CostShareBar } from './CostShareBar';
import { FigureRow } from './FigureRow';
import { LineRow } from './LineRow';
import type { LineKey } from './statementLines';

type Props = {
  statement: Schema<'StatementResponse'>;
};

export function StatementFiguresCard({ statement }: Props) {
  const navigation = useNavigation();
  const { projectId, periodId, orgId } = statement;
  const hasBreakdown = statement.audience === 'partner' && !statement.isExcluded;

  function renderLine(lineKey: LineKey) {
    const openBreakdown = () =>
      navigation.navigate('StatementBreakdown', { projectId, periodId, orgId, line: lineKey });
    return (
      <LineRow
        statement={statement}
        lineKey={lineKey}
        onPress={hasBreakdown ? openBreakdown : undefined}
      />
    );
  }

  return (
    <ListCard>
      {STATEMENT_CATEGORIES.map((category, index) => (
        <View key={category}>
          {index === 0 && <CostShareBar statement={statement} />}
          {renderLine(category)}
        </View>
      ))}
      <FigureRow
        variant="subtotal"
        title="Direct costs"
        value={formatEuros(statement.directEur)}
        detail={{
          title: 'of which subcontracting',
          value: formatEuros(statement.subcontractingEur),
        }}
        isInset={hasBreakdown}
      />
      {renderLine('indirect')}
      <FigureRow
        variant="total"
        title="Total"
        value={formatEuros(statement.totalEur)}
        detail={{ title: 'Person-months', value: formatQuantity(statement.personMonths) }}
        isInset={hasBreakdown}
      />
    </ListCard>
  );
}
