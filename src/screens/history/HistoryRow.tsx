import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

type HistoryRecord =
  | { recordType: 'timesheet'; projectId: string; userId: string; monthKey: string }
  | { recordType: 'pay'; orgId: string; userId: string }
  | { recordType: 'statement'; periodId: string; orgId: string }
  | { recordType: 'expenseReport' | 'costItem' | 'period'; id: string };

function getRecordId(record: HistoryRecord): string {
  switch (record.recordType) {
    case 'timesheet':
      return `${record.projectId}/${record.userId}/${record.monthKey}`;
    case 'pay':
      return `${record.orgId}/${record.userId}`;
    case 'statement':
      return `${record.periodId}/${record.orgId}`;
    default:
      return record.id;
  }
}

type Props = {
  record: HistoryRecord;
};

/** The card that opens a record's history. It goes last on the record's screen. */
export function HistoryRow({ record }: Props) {
  const navigation = useNavigation();
  const params = { recordType: record.recordType, recordId: getRecordId(record) };
  return (
    <ListCard>
      <ListRow
        title="History"
        subtitle="Who did what, and when"
        leading={<IconTile icon="footsteps" />}
        onPress={() => navigation.navigate('History', params)}
      />
    </ListCard>
  );
}
