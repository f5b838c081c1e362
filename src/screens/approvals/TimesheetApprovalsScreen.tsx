import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { HeaderStepper } from '../../components/screen/HeaderStepper';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import { useTimesheetOverview } from '../../hooks/timesheetApprovals';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { BatchApprovalSheet } from './BatchApprovalSheet';
import { PeopleByMonth } from './PeopleByMonth';
import { useMonthPage } from './useMonthPage';
import { WaitingList } from './WaitingList';
import { listWaitingTimesheets, type WaitingTimesheet } from './waitingTimesheets';

const TITLE = 'Team timesheets';

type Tab = 'waiting' | 'months';

type ContentProps = {
  project: Schema<'Project'>;
  overview: Schema<'TimesheetOverview'>;
};

function TimesheetApprovals({ project, overview }: ContentProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isNarrow = useIsNarrowWindow();
  const waiting = listWaitingTimesheets(project, overview, user.id);
  const monthPage = useMonthPage(project);
  const [tab, setTab] = useState<Tab>(waiting.length > 0 ? 'waiting' : 'months');
  const [selectedKeys, setSelectedKeys] = useState<readonly string[]>([]);
  // A copy, so that a refresh cannot change what the open sheet asks the approver to sign.
  const [batch, setBatch] = useState<readonly WaitingTimesheet[]>();
  const selection = waiting.filter((item) => selectedKeys.includes(item.selectionKey));
  const projectId = project.id;

  function openTimesheet({ userId, monthKey: month, status }: Schema<'TimesheetSummary'>) {
    if (userId === user.id && isActionAllowed(status, 'edit')) {
      navigation.navigate('Timesheet', { projectId, month });
    } else {
      navigation.navigate('TimesheetReview', { projectId, userId, month });
    }
  }

  const header = (
    <ScreenHeader
      title={TITLE}
      subtitle={`${project.acronym} · ${user.organisation?.shortName}`}
      trailing={
        project.role !== 'staff' && (
          <IconButton
            icon="cloud-upload"
            label="Import team hours"
            variant="header"
            onPress={() => navigation.navigate('ImportHours', { projectId, scope: 'team' })}
          />
        )
      }
    >
      {tab === 'months' && (
        <HeaderStepper
          label={monthPage.label}
          unit="months"
          onPrevious={monthPage.showPrevious}
          onNext={monthPage.showNext}
        />
      )}
    </ScreenHeader>
  );
  const footer = (
    <ScreenFooter>
      <AppButton
        label="My timesheet"
        variant="outline"
        onPress={() => navigation.navigate('Timesheet', { projectId })}
      />
      {tab === 'waiting' && waiting.some((item) => item.canApprove) && (
        <AppButton
          label={selection.length > 0 ? `Approve ${selection.length}` : 'Approve'}
          variant="approve"
          needsConnection
          isDisabled={selection.length === 0}
          onPress={() => setBatch(selection)}
        />
      )}
    </ScreenFooter>
  );
  const reminder = project.role !== 'staff' && (
    <ReminderNotice projectId={projectId} subject="timesheets" />
  );
  // On a small screen, a fixed notice would leave no room for the list, so it follows the list.
  const listFooter = isNarrow && reminder;

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.tabs}>
        <ChipGroup<Tab>
          label="Show"
          options={[
            {
              value: 'waiting',
              label: `Waiting (${waiting.length})`,
              icon: isNarrow ? undefined : 'paper-plane',
            },
            { value: 'months', label: 'All months', icon: isNarrow ? undefined : 'grid' },
          ]}
          selectedValue={tab}
          onSelect={setTab}
        />
        {!isNarrow && reminder}
      </View>
      {tab === 'waiting' ? (
        <WaitingList
          timesheets={waiting}
          selection={selection}
          footer={listFooter}
          onSelect={(items) => setSelectedKeys(items.map((item) => item.selectionKey))}
          onOpen={openTimesheet}
        />
      ) : (
        <PeopleByMonth
          project={project}
          overview={overview}
          months={monthPage.months}
          footer={listFooter}
          onOpen={openTimesheet}
        />
      )}
      {batch && (
        <BatchApprovalSheet
          projectId={projectId}
          timesheets={batch}
          onClose={() => setBatch(undefined)}
        />
      )}
    </Screen>
  );
}

type Props = StaticScreenProps<{ projectId: string }>;

export function TimesheetApprovalsScreen({ route }: Props) {
  const projectQuery = useProject(route.params.projectId);
  const overviewQuery = useTimesheetOverview(route.params.projectId);
  if (!projectQuery.data || !overviewQuery.data) {
    return <QueryFallbackScreen title={TITLE} queries={[projectQuery, overviewQuery]} />;
  }
  return <TimesheetApprovals project={projectQuery.data} overview={overviewQuery.data} />;
}

const styles = StyleSheet.create({
  tabs: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
