import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { getStatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { describeCheckCounts, SEVERITY_APPEARANCES } from './checkLabels';

type Props = {
  statement: Schema<'FinancialStatement'>;
};

/** Above the figures of a statement that is yet to be signed: they push its checks off the screen. */
export function ChecksNotice({ statement }: Props) {
  const navigation = useNavigation();
  const { checks, checkCounts, status, isLocked } = statement;
  const [firstCheck] = checks;
  if (!firstCheck || isLocked || status === 'ready') {
    return null;
  }
  const { tone, icon } = SEVERITY_APPEARANCES[firstCheck.severity];
  const openChecks = () => navigation.navigate('StatementChecks', getStatementParams(statement));
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={describeCheckCounts(checkCounts)}
      action={{ label: 'See checks', onPress: openChecks }}
    />
  );
}
