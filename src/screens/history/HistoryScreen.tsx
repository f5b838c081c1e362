import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useRecordHistory, type HistoryKey } from '../../hooks/history';
import { getErrorMessage } from '../../lib/apiError';
import { HistoryEntryCard } from './HistoryEntryCard';

const TITLE = 'History';

export function HistoryScreen({ route }: StaticScreenProps<HistoryKey>) {
  const historyQuery = useRecordHistory(route.params);
  // Held here, because the list recycles its cards.
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const { data, error, hasNextPage, isFetching, isFetchingNextPage } = historyQuery;
  if (!data) {
    return <QueryFallbackScreen title={TITLE} queries={[historyQuery]} />;
  }

  const loadNextPage = () => void historyQuery.fetchNextPage();
  const footer = hasNextPage && (
    <>
      {historyQuery.isFetchNextPageError && <Notice tone="danger" title={getErrorMessage(error)} />}
      <AppButton
        label="Show earlier"
        variant="text"
        needsConnection
        isLoading={isFetchingNextPage}
        onPress={loadNextPage}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={data.pages[0]?.recordName} />}>
      <ScreenList
        layout="cards"
        items={data.pages.flatMap((page) => page.items)}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <HistoryEntryCard
            entry={entry}
            isExpanded={expandedIds.includes(entry.id)}
            onExpand={() => setExpandedIds([...expandedIds, entry.id])}
          />
        )}
        onEndReached={hasNextPage && !isFetching && !error ? loadNextPage : undefined}
        footer={footer}
        emptyState={
          <EmptyState
            icon="footsteps"
            title="Nothing has happened yet"
            message="Every change and approval will be listed here, with who made it and when. Nobody can edit this list."
          />
        }
      />
    </Screen>
  );
}
