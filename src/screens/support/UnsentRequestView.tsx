import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import type { QueuedMessage } from '../../hooks/supportDrafts';
import type { RequestDraft } from '../../offline/kinds/supportKinds';
import { discardRecord } from '../../offline/recordActions';
import { DiscardMessageSheet } from './DiscardMessageSheet';
import { MessageThread } from './MessageThread';
import { toQueuedRow } from './requestRows';
import { toUnsentMessage } from './threadMessages';

/** Request detail while the request is still on the phone. */
export function UnsentRequestView({ record }: { record: QueuedMessage<RequestDraft> }) {
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id: requestId, title, subtitle } = toQueuedRow(record);
  const message = toUnsentMessage({
    record,
    onEdit: () => navigation.dispatch(StackActions.replace('NewSupportRequest', { requestId })),
    onDiscard: () => setIsDiscarding(true),
  });

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={<ScreenFooter hint={{ icon: 'time', text: 'You can reply once this is sent' }} />}
    >
      <MessageThread subject={title} messages={[message]} />
      {isDiscarding && (
        <DiscardMessageSheet
          recordName="request"
          onConfirm={() => {
            navigation.goBack();
            return discardRecord(record.key);
          }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
