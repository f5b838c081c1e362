import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppButton } from '../../components/AppButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import { getQueueBadge } from '../../hooks/offlineRecords';
import { DeclarationCard } from '../documents/DeclarationCard';
import { HistoryRow } from '../history/HistoryRow';
import { DaySheet } from './DaySheet';
import { MonthFooter } from './MonthFooter';
import { MonthGrid } from './MonthGrid';
import { MonthNotices } from './MonthNotices';
import { MonthSummary } from './MonthSummary';
import { NoWorkPackages } from './NoWorkPackages';
import { useMonthEditor, type MonthData, type MonthEditor } from './useMonthEditor';
import { WorkPackageTotals } from './WorkPackageTotals';

/** Holds the selected date, so that opening a day does not render the rest of the screen. */
function EditorGrid({ editor }: { editor: MonthEditor }) {
  const [selectedDate, setSelectedDate] = useState<string>();
  return (
    <>
      <MonthGrid
        month={editor.month}
        entries={editor.entries}
        workPackages={editor.visibleWorkPackages}
        isEditable={editor.isEditable}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      {selectedDate && (
        <DaySheet
          editor={editor}
          date={selectedDate}
          onSelectDate={setSelectedDate}
          onClose={() => setSelectedDate(undefined)}
        />
      )}
    </>
  );
}

type Props = {
  data: MonthData;
  renderHeader(status: StatusAppearance): ReactElement;
};

export function MonthEditorView({ data, renderHeader }: Props) {
  const navigation = useNavigation();
  const editor = useMonthEditor(data);
  const { project, baseline, entries, visibleWorkPackages, isEditable } = editor;
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const savedStatus = editor.lockedByPeriodIndex === undefined ? baseline.status : 'locked';
  const status = STATUSES[getQueueBadge(editor.queuedDraft?.status) ?? savedStatus];
  const header = renderHeader(status);

  if (isEditable && visibleWorkPackages.length === 0 && entries.length === 0) {
    return (
      <Screen header={header}>
        <NoWorkPackages project={project} hasWorkPackages={editor.workPackages.length > 0} />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<MonthFooter editor={editor} />}>
      <ScreenScrollView>
        <MonthNotices editor={editor} />
        <WorkPackageTotals workPackages={visibleWorkPackages} entries={entries} />
        <EditorGrid editor={editor} />
        <MonthSummary entries={entries} baseline={baseline} />
        {data.timesheet && <DeclarationCard timesheet={data.timesheet} />}
        {data.timesheet && <HistoryRow record={{ recordType: 'timesheet', ...data.timesheet }} />}
        {isEditable && (
          <AppButton
            label="Import hours"
            icon="cloud-upload"
            variant="text"
            onPress={() => navigation.navigate('ImportHours', { projectId: project.id })}
          />
        )}
        {isEditable && entries.length > 0 && (
          <AppButton
            label="Clear month"
            icon="trash"
            variant="dangerText"
            onPress={() => setIsConfirmingClear(true)}
          />
        )}
      </ScreenScrollView>
      {isConfirmingClear && (
        <ConfirmationSheet
          title="Clear this month?"
          message={`All your ${project.acronym} hours in ${editor.monthName} are deleted.`}
          confirmLabel="Delete the hours"
          variant="danger"
          needsConnection={false}
          onConfirm={() => editor.saveEntries([])}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
