import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { discardRecord } from '../../offline/recordActions';
import { SPACING } from '../../theme/metrics';
import { DiscardMessageSheet } from './DiscardMessageSheet';
import { MessageThread } from './MessageThread';
import { ReplyBox } from './ReplyBox';
import {
  listRequestActions,
  REQUEST_ACTIONS,
  RequestActionSheet,
  type RequestAction,
} from './RequestActionSheet';
import { RequesterCard } from './RequesterCard';
import { StatusBanner } from './StatusBanner';
import { describeRequest, formatRelativeDay } from './supportLabels';
import { useThreadMessages } from './useThreadMessages';

type Props = {
  request: Schema<'SupportRequest'>;
  errorMessage?: string;
};

/** Request detail for its requester, and for an agent. */
export function SentRequestView({ request, errorMessage }: Props) {
  const isAgentView = useCurrentUser().id !== request.userId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [pendingAction, setPendingAction] = useState<RequestAction>();
  const [discardedRecordKey, setDiscardedRecordKey] = useState<string>();
  const messages = useThreadMessages(request, setDiscardedRecordKey);
  const actions = listRequestActions(request, isAgentView);
  // A fixed banner would leave a small screen no room for the thread, so there it follows the last message.
  const isNarrow = useIsNarrowWindow();
  const resolveAction = { label: 'Resolve', onPress: () => setPendingAction('resolve') };

  const header = (
    <ScreenHeader
      title={request.subject}
      subtitle={describeRequest(request, `opened ${formatRelativeDay(request.createdAt)}`)}
      trailing={
        actions.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            variant="header"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    />
  );

  const banner = (
    <StatusBanner
      request={request}
      isAgentView={isAgentView}
      errorMessage={errorMessage}
      action={actions.includes('resolve') ? resolveAction : undefined}
    />
  );

  return (
    <Screen header={header} footer={<ReplyBox request={request} isAgentView={isAgentView} />}>
      {!isNarrow && <View style={styles.fixedBanner}>{banner}</View>}
      <MessageThread
        subject={request.subject}
        messages={messages}
        header={isAgentView ? <RequesterCard request={request} /> : undefined}
        footer={isNarrow ? banner : undefined}
      />
      {isMenuOpen && (
        <MenuSheet
          title={request.subject}
          items={actions.map((action) => ({
            icon: REQUEST_ACTIONS[action].icon,
            title: REQUEST_ACTIONS[action].label,
            isDestructive: REQUEST_ACTIONS[action].variant === 'danger',
            onPress: () => setPendingAction(action),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {pendingAction && (
        <RequestActionSheet
          requestId={request.id}
          action={pendingAction}
          onClose={() => setPendingAction(undefined)}
        />
      )}
      {discardedRecordKey && (
        <DiscardMessageSheet
          recordName="reply"
          onConfirm={() => discardRecord(discardedRecordKey)}
          onClose={() => setDiscardedRecordKey(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedBanner: { paddingHorizontal: SPACING.lg },
});
