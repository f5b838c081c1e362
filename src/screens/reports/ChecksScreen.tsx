import { CHECK_CODES } from '@consorta/domain/complianceChecks';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { getStatementParams, type StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { CHECK_LABELS, describeCheckCounts } from './checkLabels';
import { CheckRow } from './CheckRow';
import { ChecksCard } from './ChecksCard';
import { describeStatement } from './statementLabels';
import { StatementLoader } from './StatementLoader';

const TITLE = 'Checks';

function CheckResults({ statement }: { statement: Schema<'FinancialStatement'> }) {
  const navigation = useNavigation();
  const { checks, checkCounts, isLocked } = statement;
  const passedCodes = CHECK_CODES.filter((code) => !checks.some((check) => check.code === code));

  return (
    <>
      {isLocked && <Notice tone="neutral" title="As they were when it was marked ready" />}
      {checks.length > 0 && (
        <Section title="Found" summary={describeCheckCounts(checkCounts)}>
          <ListCard>
            {checks.map((check) => (
              <CheckRow key={check.code} check={check} params={getStatementParams(statement)} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="Passed" summary={`${passedCodes.length} of ${CHECK_CODES.length}`}>
        <ListCard>
          {passedCodes.map((code) => (
            <ListRow
              key={code}
              title={CHECK_LABELS[code].passedTitle}
              leading={<IconTile icon="checkmark-circle" tone="success" />}
              onPress={() => navigation.navigate('Rules', { rule: CHECK_LABELS[code].rule })}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

export function ChecksScreen({ route }: StaticScreenProps<StatementParams>) {
  return (
    <StatementLoader
      title={TITLE}
      params={route.params}
      renderScreen={({ project, statement }) => (
        <Screen
          header={<ScreenHeader title={TITLE} subtitle={describeStatement(project, statement)} />}
        >
          <ScreenScrollView>
            {statement.audience === 'partner' ? (
              <CheckResults statement={statement} />
            ) : (
              <ChecksCard statement={statement} />
            )}
          </ScreenScrollView>
        </Screen>
      )}
    />
  );
}
