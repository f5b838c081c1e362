import { formatCount, formatQuantity } from '@consorta/domain/numberFormat';
import { sumHours, type TimesheetEntry } from '@consorta/domain/timesheetRules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';
import { formatDayName } from './timesheetDays';
import { listDifferingDates } from './timesheetEntries';

type Props = {
  phoneEntries: readonly TimesheetEntry[];
  serverEntries: readonly TimesheetEntry[];
  workPackages: readonly Schema<'WorkPackage'>[];
};

export function VersionComparison({ phoneEntries, serverEntries, workPackages }: Props) {
  const dates = listDifferingDates(phoneEntries, serverEntries);
  const versions = [
    { label: 'On this phone', entries: phoneEntries },
    { label: 'On the server', entries: serverEntries },
  ];

  function describeHours(entries: readonly TimesheetEntry[], date: string): string {
    const lines = entries
      .filter((entry) => entry.date === date)
      .map(({ wpId, hours }) => {
        const number = workPackages.find(({ id }) => id === wpId)?.number ?? '?';
        return `WP${number} · ${formatQuantity(hours)} h`;
      });
    return lines.sort().join('\n') || 'No hours';
  }

  return (
    <>
      <View style={styles.columns}>
        {versions.map(({ label, entries }) => (
          <Card key={label} style={styles.column}>
            <View accessible>
              <AppText variant="caption" tone="muted">
                {label}
              </AppText>
              <AppText variant="amount">{formatQuantity(sumHours(entries))} h</AppText>
            </View>
          </Card>
        ))}
      </View>
      {dates.length === 0 ? (
        <Notice tone="info" title="Both versions have the same hours." />
      ) : (
        <Section title="Differences" summary={formatCount(dates.length, 'day')}>
          <ListCard>
            {dates.map((date) => (
              <View key={date} style={styles.day}>
                <AppText variant="label">{formatDayName(date)}</AppText>
                <View style={styles.columns}>
                  {versions.map(({ label, entries }) => (
                    <View key={label} accessible style={styles.column}>
                      <AppText variant="caption" tone="muted">
                        {label}
                      </AppText>
                      <AppText variant="secondary">{describeHours(entries, date)}</AppText>
                    </View>
                  ))}
                </View>
              </View>
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
  day: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
