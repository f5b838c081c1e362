import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useRecordStore } from '../../offline/recordStore';

/** The row in Settings that opens the offline queue. */
export function OfflineQueueRow() {
  const navigation = useNavigation();
  const records = useRecordStore((state) => state.records);
  const hasRefusal = records.some((record) => record.refusal);

  return (
    <ListRow
      title="Unsent changes"
      subtitle={
        records.length === 0
          ? 'Everything is sent'
          : `${formatCount(records.length, 'item')} only on this phone`
      }
      leading={<IconTile icon="cloud-upload" tone={hasRefusal ? 'danger' : undefined} />}
      onPress={() => navigation.navigate('OfflineQueue')}
    />
  );
}
