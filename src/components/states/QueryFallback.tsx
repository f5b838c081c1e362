import type { UseQueryResult } from '@tanstack/react-query';
import { getErrorMessage } from '../../lib/apiError';
import { Notice } from '../Notice';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScreenScrollView } from '../screen/ScreenScrollView';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

const OFFLINE_MESSAGE = 'This is not saved on your phone. It will load when you are back online.';

type QueryState = Pick<UseQueryResult, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch(): Promise<unknown>;
};

type Props = {
  /** The queries that must have data before the content can show. */
  queries: readonly QueryState[];
};

function getFallbackState(queries: readonly QueryState[]) {
  const pendingQueries = queries.filter((query) => query.data === undefined);
  const error = pendingQueries.find((query) => query.error && !query.isFetching)?.error;
  return {
    isOffline: pendingQueries.some((query) => query.isPaused),
    errorMessage: error ? getErrorMessage(error) : undefined,
    retryAction: {
      label: 'Retry',
      onPress: () => pendingQueries.forEach((query) => void query.refetch()),
    },
  };
}

/** The loading, offline or error state of a screen's content. */
export function QueryFallback({ queries }: Props) {
  const { isOffline, errorMessage, retryAction } = getFallbackState(queries);
  return (
    <ScreenScrollView>
      {isOffline ? (
        <EmptyState
          icon="cloud-offline"
          tone="queued"
          title="You are offline"
          message={OFFLINE_MESSAGE}
        />
      ) : errorMessage ? (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="This could not be loaded"
          message={errorMessage}
          action={retryAction}
        />
      ) : (
        <Skeleton />
      )}
    </ScreenScrollView>
  );
}

/** The same states as a whole screen, for screens whose header needs the data too. */
export function QueryFallbackScreen({ title, queries }: Props & { title: string }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback queries={queries} />
    </Screen>
  );
}

/** The same states for one section of a screen. */
export function SectionFallback({ queries }: Props) {
  const { isOffline, errorMessage, retryAction } = getFallbackState(queries);
  if (isOffline) {
    return <Notice tone="queued" icon="cloud-offline" title={OFFLINE_MESSAGE} />;
  }
  if (errorMessage) {
    return <Notice tone="danger" title={errorMessage} action={retryAction} />;
  }
  return <Skeleton cardCount={1} />;
}
