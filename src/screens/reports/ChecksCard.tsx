import { CHECK_CODES, CHECK_SEVERITIES } from '@consorta/domain/complianceChecks';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { getStatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';
import { formatCheckCount, SEVERITY_APPEARANCES } from './checkLabels';
import { CheckRow } from './CheckRow';

type Props = {
  statement: Schema<'StatementResponse'>;
};

function ChecksHeading({ statement }: Props) {
  const navigation = useNavigation();
  const { blocking, warning, note } = statement.checkCounts;
  const label = `${CHECK_CODES.length - blocking - warning - note} passed`;
  const content = (
    <>
      <AppText variant="strong" style={styles.title}>
        Checks
      </AppText>
      <StatusBadge status={{ label, icon: 'checkmark-circle', tone: 'success' }} isInline />
    </>
  );

  return statement.audience === 'partner' ? (
    <Touchable
      label={`Checks, ${label}`}
      onPress={() => navigation.navigate('StatementChecks', getStatementParams(statement))}
      style={styles.heading}
    >
      {content}
      <View style={styles.chevron}>
        <AppIcon name="chevron-forward" size={16} tone="muted" />
      </View>
    </Touchable>
  ) : (
    <View style={styles.heading}>{content}</View>
  );
}

/** The failed checks. The coordinator sees how many there are of each severity. */
export function ChecksCard({ statement }: Props) {
  const { checkCounts } = statement;
  return (
    <ListCard>
      <ChecksHeading statement={statement} />
      {statement.audience === 'partner'
        ? statement.checks.map((check) => (
            <CheckRow key={check.code} check={check} params={getStatementParams(statement)} />
          ))
        : CHECK_SEVERITIES.filter((severity) => checkCounts[severity] > 0).map((severity) => (
            <ListRow
              key={severity}
              title={formatCheckCount(severity, checkCounts[severity])}
              leading={<IconTile {...SEVERITY_APPEARANCES[severity]} />}
            />
          ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  chevron: { marginHorizontal: -SPACING.xs },
});
