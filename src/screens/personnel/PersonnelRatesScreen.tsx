import { formatCount } from '@consorta/domain/numberFormat';
import { DAYS_PER_YEAR } from '@consorta/domain/personnelCost';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useMemberRates } from '../../hooks/personnelRates';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { AnnualCostSheet } from './AnnualCostSheet';
import { MemberRateRow } from './MemberRateRow';
import { parseYearParam, YearStepper } from './YearStepper';

type MemberRate = Schema<'MemberRate'>;

type ListProps = {
  members: readonly MemberRate[];
  year: number;
  onSelect(member: MemberRate): void;
};

function MemberRateList({ members, year, onSelect }: ListProps) {
  const blockingMembers = members.filter((member) => member.hasHoursWithoutRate);
  const otherMembers = members.filter((member) => !member.hasHoursWithoutRate);
  const blockingCountText = formatCount(blockingMembers.length, 'person has', 'people have');
  return (
    <ScreenList
      items={[...blockingMembers, ...otherMembers]}
      getKey={(member) => member.userId}
      renderItem={(member) => <MemberRateRow member={member} onPress={() => onSelect(member)} />}
      header={
        blockingMembers.length > 0 && (
          <Notice
            tone="warning"
            title={`${blockingCountText} hours in ${year} but no rate`}
            message="A statement cannot be marked ready while approved hours have no rate."
          />
        )
      }
      footer={
        <AppText variant="secondary" tone="muted" align="center">
          For a full year at full time, the daily rate is the annual cost ÷ {DAYS_PER_YEAR}. Only
          the person and your organisation’s administrators can see it.
        </AppText>
      }
      emptyState={
        <EmptyState
          icon="people"
          title="No staff yet"
          message="Invite your colleagues from Settings, then enter their annual costs here."
        />
      }
    />
  );
}

type Props = StaticScreenProps<{ year?: string } | undefined>;

export function PersonnelRatesScreen({ route }: Props) {
  const { organisation } = useCurrentUser();
  const year = parseYearParam(route.params?.year);
  const [selectedMember, setSelectedMember] = useState<MemberRate>();
  const ratesQuery = useMemberRates(year);
  const navigation = useNavigation();

  function openDetails({ userId }: MemberRate) {
    setSelectedMember(undefined);
    navigation.navigate('PersonnelDetails', { userId, year: String(year) });
  }

  /** The one-field form would overwrite several cost entries, and needs days to divide by. */
  function selectMember(member: MemberRate) {
    if (member.rate?.isSingleFigure === false || member.dayCap === '0') {
      openDetails(member);
    } else {
      setSelectedMember(member);
    }
  }

  const header = (
    <ScreenHeader
      title="Personnel rates"
      subtitle={organisation?.shortName}
      trailing={
        <IconButton
          icon="cloud-upload"
          label="Import payroll"
          variant="header"
          onPress={() => navigation.navigate('ImportPayroll')}
        />
      }
    >
      <YearStepper year={year} />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {ratesQuery.data ? (
        <MemberRateList members={ratesQuery.data} year={year} onSelect={selectMember} />
      ) : (
        <QueryFallback queries={[ratesQuery]} />
      )}
      {selectedMember && (
        <AnnualCostSheet
          key={selectedMember.version}
          member={selectedMember}
          latestMember={ratesQuery.data?.find(({ userId }) => userId === selectedMember.userId)}
          year={year}
          onReload={selectMember}
          onOpenDetails={() => openDetails(selectedMember)}
          onClose={() => setSelectedMember(undefined)}
        />
      )}
    </Screen>
  );
}
