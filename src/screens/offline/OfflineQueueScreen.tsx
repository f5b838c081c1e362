import { useState } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { getRecordKey } from '../../offline/offlineRecord';
import { discardRecord } from '../../offline/recordActions';
import { useRecordStore } from '../../offline/recordStore';
import { OfflineRecordCard } from './OfflineRecordCard';

export function OfflineQueueScreen() {
  const records = useRecordStore((state) => state.records);
  const [selectedKey, setSelectedKey] = useState<string>();
  const recordToDiscard = records.find((record) => getRecordKey(record) === selectedKey);
  const refusedFirst = [
    ...records.filter((record) => record.refusal),
    ...records.filter((record) => !record.refusal),
  ];

  return (
    <Screen header={<ScreenHeader title="Unsent changes" subtitle="Saved on this phone" />}>
      <ScreenList
        layout="cards"
        items={refusedFirst}
        getKey={(record) => getRecordKey(record)}
        renderItem={(record) => (
          <OfflineRecordCard
            record={record}
            onDiscard={() => setSelectedKey(getRecordKey(record))}
          />
        )}
        emptyState={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title="Everything is sent"
            message="What you enter without a connection waits here, and is sent when you are back online."
          />
        }
      />
      {recordToDiscard && (
        <ConfirmationSheet
          title="Discard these changes?"
          message="They are deleted from this phone and cannot be brought back. Anything that has already reached the server stays there."
          confirmLabel="Discard changes"
          cancelLabel="Keep them"
          variant="danger"
          needsConnection={false}
          onConfirm={() => discardRecord(getRecordKey(recordToDiscard))}
          onClose={() => setSelectedKey(undefined)}
        />
      )}
    </Screen>
  );
}
