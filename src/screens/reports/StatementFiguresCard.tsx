import { formatEuros } from '@consorta/domain/numberFormat';
import { formatRatio } from '@consorta/domain/ratio';
import { listNonZeroLines } from '@consorta/domain/statementFigures';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListCard } from '../../components/Card';
import { getStatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { CostShareBar } from './CostShareBar';
import { FigureRow } from './FigureRow';
import { LineRow } from './LineRow';
import { formatSignedEuros } from './statementLabels';
import type { RowKey } from './statementLines';

type Props = {
  statement: Schema<'StatementResponse'>;
};

export function StatementFiguresCard({ statement }: Props) {
  const navigation = useNavigation();
  const params = getStatementParams(statement);
  const hasBreakdown = statement.audience === 'partner' && !statement.isExcluded;
  const { adjustmentFigures } = statement;

  function renderLine(lineKey: RowKey) {
    const openBreakdown = () =>
      navigation.navigate('StatementBreakdown', { ...params, line: lineKey });
    return (
      <LineRow
        figures={statement}
        lineKey={lineKey}
        isInset
        onPress={hasBreakdown ? openBreakdown : undefined}
      />
    );
  }

  return (
    <ListCard>
      <View>
        <CostShareBar statement={statement} />
        {renderLine('personnel')}
      </View>
      {renderLine('subcontracting')}
      {renderLine('travel')}
      {renderLine('other')}
      {listNonZeroLines(statement).includes('otherCategory') && renderLine('otherCategory')}
      <FigureRow
        variant="subtotal"
        title="Direct costs"
        value={formatEuros(statement.directEur)}
        detail={{
          title: 'of which subcontracting',
          value: formatEuros(statement.subcontractingEur),
        }}
        isInset
      />
      {renderLine('indirect')}
      {listNonZeroLines(adjustmentFigures).length > 0 && (
        <FigureRow
          title="Adjustments"
          value={formatSignedEuros(adjustmentFigures.totalEur)}
          onPress={() => navigation.navigate('Adjustments', params)}
        />
      )}
      <View>
        <FigureRow variant="total" title="Total" value={formatEuros(statement.totalEur)} isInset />
        <FigureRow
          variant="contribution"
          title={`EU contribution, ${formatRatio(statement.fundingRate)}`}
          value={formatEuros(statement.euContributionEur)}
          onPress={() => navigation.navigate('StatementContribution', params)}
        />
      </View>
    </ListCard>
  );
}
