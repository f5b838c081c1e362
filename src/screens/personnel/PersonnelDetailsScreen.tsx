import { Fraction } from '@consorta/domain/fraction';
import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Card, ListCard } from '../../components/Card';
import { ComputedValue } from '../../components/forms/ComputedValue';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { QueryFallback } from '../../components/states/QueryFallback';
import { usePersonnelYear } from '../../hooks/personnelYears';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { HistoryRow } from '../history/HistoryRow';
import { DayCapMeter } from '../timesheets/DayCapMeter';
import { OutsideDaysSheet } from './OutsideDaysSheet';
import { describeRate, formatUnits } from './personnelLabels';
import { PersonnelSections } from './PersonnelSections';
import { ProposedSplitCard } from './ProposedSplitCard';
import { parseYearParam, YearStepper } from './YearStepper';

type RecordProps = {
  record: Schema<'PersonnelYear'>;
};

function YearSummary({ record: { year, rate, usedDays, dayCap } }: RecordProps) {
  const excessDays = Fraction.from(usedDays).subtract(dayCap);
  return (
    <Card>
      <ComputedValue
        label="Daily rate"
        caption={rate ? describeRate(rate) : 'No costs yet'}
        value={rate?.dailyRateEur ? formatEuros(rate.dailyRateEur) : undefined}
      />
      <DayCapMeter year={year} usedDays={Fraction.from(usedDays)} dayCap={dayCap} />
      {excessDays.isGreaterThan(0) && (
        <Notice
          tone="danger"
          title={`${formatUnits(excessDays.toDecimalString(2), 'day')} above the cap`}
          message="Correct the contract or the days on other grants, or return timesheets. Until then, statements with these hours cannot be marked ready."
        />
      )}
    </Card>
  );
}

function PersonnelDetails({ record }: RecordProps) {
  const { isAdministrator } = useCurrentUser();
  const [editedRecord, setEditedRecord] = useState<Schema<'PersonnelYear'>>();
  return (
    <ScreenScrollView>
      <YearSummary record={record} />
      {isAdministrator &&
        record.proposedSplits.map((split) => (
          <ProposedSplitCard key={split.entry.startDate} record={record} split={split} />
        ))}
      <PersonnelSections record={record} />
      <Section title="Other EU grants">
        <ListCard>
          <ListRow
            title="Days outside Consorta"
            subtitle="They count towards the day cap."
            value={formatQuantity(record.outsideDays)}
            onPress={isAdministrator ? () => setEditedRecord(record) : undefined}
          />
        </ListCard>
      </Section>
      <HistoryRow record={{ recordType: 'pay', orgId: record.orgId, userId: record.userId }} />
      {editedRecord && (
        <OutsideDaysSheet
          key={editedRecord.version}
          record={editedRecord}
          latestRecord={record}
          onReload={setEditedRecord}
          onClose={() => setEditedRecord(undefined)}
        />
      )}
    </ScreenScrollView>
  );
}

type Props = StaticScreenProps<{ userId: string; year?: string }>;

export function PersonnelDetailsScreen({ route: { params } }: Props) {
  const year = parseYearParam(params.year);
  const recordQuery = usePersonnelYear(params.userId, year);
  const record = recordQuery.data;

  const header = (
    <ScreenHeader title="Contracts and costs" subtitle={record?.displayName}>
      <YearStepper year={year} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {record ? <PersonnelDetails record={record} /> : <QueryFallback queries={[recordQuery]} />}
    </Screen>
  );
}
