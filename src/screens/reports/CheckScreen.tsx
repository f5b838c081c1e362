import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import type { StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { RuleCard } from '../rules/RuleCard';
import { CHECK_LABELS, SEVERITY_APPEARANCES, SEVERITY_NAMES } from './checkLabels';
import { describeStatement } from './statementLabels';
import { StatementLoader, type LoadedStatement } from './StatementLoader';
import { useOpenCheckTarget } from './useOpenCheckTarget';

const TITLE = 'Check';

type Check = Schema<'ComplianceCheck'>;

function CheckSummary({ check, isLocked }: { check: Check; isLocked: boolean }) {
  const { icon, tone } = SEVERITY_APPEARANCES[check.severity];
  return (
    <>
      <Notice tone={tone} icon={icon} title={check.title} message={check.summary} />
      <AppText variant="secondary" tone="secondary">
        {isLocked
          ? 'This was found when the statement was marked ready.'
          : CHECK_LABELS[check.code].advice}
      </AppText>
    </>
  );
}

function CheckRule({ check }: { check: Check }) {
  const navigation = useNavigation();
  const { rule } = CHECK_LABELS[check.code];
  return (
    <>
      <RuleCard ruleKey={rule} />
      <AppButton
        label="All rules"
        icon="book"
        variant="text"
        onPress={() => navigation.navigate('Rules', {})}
      />
    </>
  );
}

function CheckFindings({ project, statement, code }: LoadedStatement & { code: string }) {
  const navigation = useNavigation();
  const openTarget = useOpenCheckTarget(statement);
  const checks = statement.audience === 'partner' ? statement.checks : [];
  const check = checks.find((item) => item.code === code);
  const findings = (check?.findings ?? []).map((finding, index) => ({ ...finding, index }));

  return (
    <Screen
      header={
        <ScreenHeader
          title={check ? SEVERITY_NAMES[check.severity] : TITLE}
          subtitle={describeStatement(project, statement)}
        />
      }
    >
      <ScreenList
        items={findings}
        getKey={({ index }) => String(index)}
        renderItem={({ title, detail, target }) => (
          <ListRow
            title={title}
            subtitle={detail}
            onPress={target && !statement.isSuperseded ? () => openTarget(target) : undefined}
          />
        )}
        header={check && <CheckSummary check={check} isLocked={statement.isLocked} />}
        footer={check && <CheckRule check={check} />}
        emptyState={
          <EmptyState
            icon="checkmark-circle"
            tone="success"
            title="Nothing to fix here"
            message="This check finds nothing in today’s records."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

type Props = StaticScreenProps<StatementParams & { code: string }>;

export function CheckScreen({ route: { params } }: Props) {
  return (
    <StatementLoader
      title={TITLE}
      params={params}
      renderScreen={(loaded) => <CheckFindings {...loaded} code={params.code} />}
    />
  );
}
