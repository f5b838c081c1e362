import { EURO, formatCurrencyAmount } from '@consorta/domain/currency';
import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { CaptionedFigure } from '../../components/CaptionedFigure';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { HeaderBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useCostItems } from '../../hooks/costItems';
import { useProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';
import { preventLineBreaks } from '../../lib/lineBreaks';
import { COST_CATEGORY_APPEARANCES } from './costCategories';
import { LockedCostsNotice } from './LockedCostsNotice';

type RowProps = {
  costItem: Schema<'ListedCostItem'>;
  onPress(): void;
};

function CostItemRow({ costItem, onPress }: RowProps) {
  const { label, icon } = COST_CATEGORY_APPEARANCES[costItem.category];
  const isNarrow = useIsNarrowWindow();
  const value = formatEuros(costItem.countedEur);
  const foreignAmount = costItem.currency === EURO ? undefined : formatCurrencyAmount(costItem);
  const caption = costItem.depreciation ? `of ${formatEuros(costItem.amountEur)}` : foreignAmount;
  return (
    <ListRow
      title={costItem.description}
      subtitle={`${label} · ${formatCalendarDate(costItem.date)}`}
      leading={!isNarrow && <IconTile icon={icon} />}
      detail={
        isNarrow && (
          <AppText variant="label" isFigure>
            {value}{' '}
            <AppText variant="caption" tone="muted">
              {caption && preventLineBreaks(caption)}
            </AppText>
          </AppText>
        )
      }
      trailing={!isNarrow && <CaptionedFigure value={value} caption={caption} />}
      statusLabel={caption ? `${value}, ${caption}` : value}
      onPress={onPress}
    />
  );
}

function TotalCard({ items, roundingEur, totalEur }: Schema<'CostItemList'>) {
  return (
    <ListCard>
      {!Fraction.from(roundingEur).isZero() && (
        <ListRow title="Rounding" subtitle="Once per category" value={formatEuros(roundingEur)} />
      )}
      <ListRow
        title="Total"
        subtitle={formatCount(items.length, 'cost')}
        value={formatEuros(totalEur)}
      />
    </ListCard>
  );
}

type Props = StaticScreenProps<{ projectId: string; periodId: string }>;

export function CostItemsScreen({ route }: Props) {
  const { projectId, periodId } = route.params;
  const navigation = useNavigation();
  const projectQuery = useProject(projectId);
  const listQuery = useCostItems(projectId, periodId);
  const project = projectQuery.data;
  const period = project?.periods.find(({ id }) => id === periodId);
  const list = listQuery.data;
  if (!project || !period || !list) {
    return <QueryFallbackScreen title="Other costs" queries={[projectQuery, listQuery]} />;
  }

  const isLocked = period.status === 'submitted';
  const openCostItem = (costItemId?: string) =>
    navigation.navigate('EditCostItem', { projectId, periodId, costItemId });

  const header = (
    <ScreenHeader title="Other costs" subtitle={`${project.acronym} · Period ${period.index}`}>
      <HeaderSummary
        leadingLabel="Period"
        leading={
          <HeaderBadge
            status={STATUSES[period.status === 'submitted' ? 'locked' : period.status]}
          />
        }
        amountLabel="Total"
        amount={formatEuros(list.totalEur)}
      />
    </ScreenHeader>
  );
  const footer = !isLocked && (
    <ScreenFooter>
      <AppButton label="Add cost" icon="add" needsConnection onPress={openCostItem} />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenList
        items={list.items}
        getKey={(costItem) => costItem.id}
        renderItem={(costItem) => (
          <CostItemRow costItem={costItem} onPress={() => openCostItem(costItem.id)} />
        )}
        header={isLocked && <LockedCostsNotice period={period} />}
        footer={list.items.length > 0 && <TotalCard {...list} />}
        emptyState={
          <EmptyState
            icon="receipt"
            title="No costs in this period"
            message="Subcontracts, equipment, goods and centrally paid travel are recorded here. Hours and expense reports reach the statement by themselves."
          />
        }
      />
    </Screen>
  );
}
