import { formatCount } from '@consorta/domain/numberFormat';
import {
  ACTIVE_STATUSES,
  FINISHED_STATUSES,
  type SupportStatus,
} from '@consorta/domain/supportStatus';
import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { ListRow } from '../../components/ListRow';
import { HeaderStats } from '../../components/screen/HeaderStats';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback, SectionFallback } from '../../components/states/QueryFallback';
import { StatusBadge } from '../../components/StatusBadge';
import { useSupportRequests } from '../../hooks/support';
import { useQueuedReplies, useQueuedRequests } from '../../hooks/supportDrafts';
import type { Schema } from '../../lib/apiContract';
import { RequestCard } from './RequestCard';
import { getRequestStatus, toQueuedRow, toSentRow, type RequestRow } from './requestRows';
import {
  capitaliseText,
  describeRequest,
  formatRelativeDay,
  formatTimeOfDay,
} from './supportLabels';

type SupportRequest = Schema<'SupportRequest'>;

function SupportHeader({ requests }: { requests: readonly SupportRequest[] }) {
  if (requests.length === 0) {
    return <ScreenHeader variant="tab" title="Support" subtitle="Ask us about Consorta" />;
  }
  const countRequests = (statuses: readonly SupportStatus[]) =>
    String(requests.filter((request) => statuses.includes(request.status)).length);
  const subtitle = `Your ${formatCount(requests.length, 'request')}`;
  return (
    <ScreenHeader variant="tab" title="Support" subtitle={subtitle}>
      <HeaderStats
        stats={[
          { value: countRequests(['awaitingUser']), label: 'To answer' },
          { value: countRequests(ACTIVE_STATUSES), label: 'With support' },
          { value: countRequests(FINISHED_STATUSES), label: 'Finished' },
        ]}
      />
    </ScreenHeader>
  );
}

function AwaitingRequestCard({ request }: { request: SupportRequest }) {
  const navigation = useNavigation();
  const replies = useQueuedReplies();
  const { id: requestId, subject, updatedAt, messages } = request;
  const { authorName = '', body = '' } = messages.at(-1) ?? {};
  return (
    <RequestCard
      isHighlighted
      subject={subject}
      status={getRequestStatus(request, replies)}
      time={`${capitaliseText(formatRelativeDay(updatedAt))}, ${formatTimeOfDay(updatedAt)}`}
      excerpt={{ author: authorName.split(' ')[0] || 'Support', text: body }}
      caption={describeRequest(request)}
      onPress={() => navigation.navigate('SupportRequest', { requestId })}
    />
  );
}

function RequestListRow({ row }: { row: RequestRow }) {
  const navigation = useNavigation();
  const routeName = row.isDraft ? 'NewSupportRequest' : 'SupportRequest';
  return (
    <ListRow
      title={row.title}
      subtitle={row.subtitle}
      trailing={<StatusBadge status={row.status} />}
      statusLabel={row.status.label}
      onPress={() => navigation.navigate(routeName, { requestId: row.id })}
    />
  );
}

export function SupportScreen() {
  const navigation = useNavigation();
  const requestsQuery = useSupportRequests();
  const requests = requestsQuery.data ?? [];
  const replies = useQueuedReplies();
  // After a lost response, a request is both on the server and still in the queue.
  const unsentRequests = useQueuedRequests().filter(
    ({ draft }) => !requests.some((request) => request.id === draft.id),
  );
  const awaitingRequests = requests.filter((request) => request.status === 'awaitingUser');
  const rows = [
    ...unsentRequests.map(toQueuedRow).reverse(),
    ...requests
      .filter((request) => request.status !== 'awaitingUser')
      .map((request) => toSentRow(request, replies)),
  ];
  const isEmpty = rows.length + awaitingRequests.length === 0;
  const isLoaded = requestsQuery.data !== undefined;

  const newRequestAction = {
    label: 'New request',
    icon: 'add' as const,
    onPress: () => navigation.navigate('NewSupportRequest'),
  };
  const emptyState = (
    <EmptyState
      icon="chatbubbles"
      title="No requests yet"
      message="Ask about your account, a project, costs or reporting. We answer here, and tell you by email."
      action={newRequestAction}
    />
  );
  const awaitingSection = awaitingRequests.length > 0 && (
    <>
      {awaitingRequests.map((request) => (
        <AwaitingRequestCard key={request.id} request={request} />
      ))}
      {rows.length > 0 && <Section title="Other requests" />}
    </>
  );
  const footer = !(isLoaded && isEmpty) && (
    <ScreenFooter>
      <AppButton {...newRequestAction} />
    </ScreenFooter>
  );

  return (
    <Screen header={<SupportHeader requests={requests} />} footer={footer}>
      {!isLoaded && isEmpty ? (
        <QueryFallback queries={[requestsQuery]} />
      ) : (
        <ScreenList
          items={rows}
          getKey={(row) => row.id}
          renderItem={(row) => <RequestListRow row={row} />}
          header={awaitingSection}
          footer={!isLoaded && <SectionFallback queries={[requestsQuery]} />}
          emptyState={isEmpty ? emptyState : <></>}
        />
      )}
    </Screen>
  );
}
