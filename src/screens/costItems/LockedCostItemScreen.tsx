import {
  calculateEurValue,
  EURO,
  formatCurrencyAmount,
  formatFxRate,
} from '@consorta/domain/currency';
import { formatEuros } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { HeaderBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';
import { SPACING } from '../../theme/metrics';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { HistoryRow } from '../history/HistoryRow';
import { COST_CATEGORY_APPEARANCES } from './costCategories';
import { DepreciationSchedule } from './DepreciationSchedule';
import { EndOfUseRow } from './EndOfUseRow';
import { LockedCostsNotice } from './LockedCostsNotice';

type CostItem = Schema<'CostItem'>;

function listDetails(costItem: CostItem, workPackage: Schema<'WorkPackage'> | undefined) {
  return [
    { label: 'Description', text: costItem.description },
    { label: 'Category', text: COST_CATEGORY_APPEARANCES[costItem.category].label },
    { label: 'Date', text: formatCalendarDate(costItem.date) },
    { label: 'Amount', text: formatCurrencyAmount(costItem) },
    { label: 'Exchange rate', text: costItem.currency !== EURO && formatFxRate(costItem) },
    { label: 'Supplier', text: costItem.supplier },
    { label: 'Accounting reference', text: costItem.accountingReference },
    { label: 'Work package', text: workPackage && `WP${workPackage.number} ${workPackage.title}` },
  ].filter(({ text }) => text);
}

type Props = {
  project: Schema<'Project'>;
  period: Schema<'ReportingPeriod'>;
  /** Undefined when a link asks to add a cost to the locked period. */
  costItem: CostItem | undefined;
};

export function LockedCostItemScreen({ project, period, costItem }: Props) {
  const workPackages = useWorkPackages(project.id).data;
  const workPackage = workPackages?.find(({ id }) => id === costItem?.workPackageId);

  const header = (
    <ScreenHeader title="Cost" subtitle={`${project.acronym} · Period ${period.index}`}>
      {costItem && (
        <HeaderSummary
          leadingLabel="Status"
          leading={<HeaderBadge status={STATUSES.locked} />}
          amountLabel="Value in euros"
          amount={formatEuros(costItem.amountEur)}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <LockedCostsNotice period={period} />
        {costItem?.depreciation && <EndOfUseRow project={project} costItem={costItem} />}
        {costItem && (
          <ListCard>
            {listDetails(costItem, workPackage).map(({ label, text }) => (
              <View key={label} accessible style={styles.detail}>
                <AppText variant="caption" tone="muted">
                  {label}
                </AppText>
                <AppText selectable>{text}</AppText>
              </View>
            ))}
          </ListCard>
        )}
        {costItem?.depreciation && (
          <Section
            title="Depreciation"
            summary={`From ${formatCalendarDate(costItem.depreciation.startDate)}`}
          >
            <DepreciationSchedule
              project={project}
              equipment={{ ...costItem.depreciation, priceEur: calculateEurValue(costItem) }}
            />
          </Section>
        )}
        {costItem?.attachment && (
          <Section title="Invoice">
            <AttachmentRow file={costItem.attachment} />
          </Section>
        )}
        {costItem && <HistoryRow record={{ recordType: 'costItem', id: costItem.id }} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: 2 },
});
