import type { StaticScreenProps } from '@react-navigation/native';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useSupportRequest } from '../../hooks/support';
import { useQueuedRequests } from '../../hooks/supportDrafts';
import { ApiError } from '../../lib/apiError';
import { SentRequestView } from './SentRequestView';
import { UnsentRequestView } from './UnsentRequestView';

type Props = StaticScreenProps<{ requestId: string }>;

export function RequestScreen({ route }: Props) {
  const { requestId } = route.params;
  const queuedRequest = useQueuedRequests().find(({ draft }) => draft.id === requestId);
  const requestQuery = useSupportRequest(requestId, queuedRequest === undefined);
  const { data: request, error } = requestQuery;

  if (request) {
    const isRefused = error instanceof ApiError && !error.isTransient;
    return (
      <SentRequestView request={request} errorMessage={isRefused ? error.message : undefined} />
    );
  }
  return queuedRequest ? (
    <UnsentRequestView record={queuedRequest} />
  ) : (
    <QueryFallbackScreen title="Request" queries={[requestQuery]} />
  );
}
