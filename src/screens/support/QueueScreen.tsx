import { formatCount, formatQuantity } from '@consorta/domain/numberFormat';
import { MAX_SEARCH_LENGTH } from '@consorta/domain/supportRules';
import { ACTIVE_STATUSES, FINISHED_STATUSES } from '@consorta/domain/supportStatus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useSupportQueue, type QueueFilter } from '../../hooks/support';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';
import { RequestCard } from './RequestCard';
import {
  capitaliseText,
  describeRequest,
  formatElapsedTime,
  formatRelativeDay,
  getAgentStatus,
} from './supportLabels';

const SEARCH_DELAY_MS = 300;
const FILTERS: readonly QueueFilter[] = [
  'active',
  ...ACTIVE_STATUSES,
  'awaitingUser',
  ...FINISHED_STATUSES,
];

type StatusCounts = Schema<'SupportQueuePage'>['counts'];

function countRequests(counts: StatusCounts, filter: QueueFilter): number {
  const statuses = filter === 'active' ? ACTIVE_STATUSES : [filter];
  return counts
    .filter(({ status }) => statuses.includes(status))
    .reduce((sum, { count }) => sum + count, 0);
}

/** The server counts closed requests only in a search. */
function listFilterOptions(counts: StatusCounts | undefined, search: string) {
  return FILTERS.map((value) => {
    const name = value === 'active' ? 'To do' : getAgentStatus(value).label;
    const isCounted = counts && (value !== 'closed' || search !== '');
    const label = isCounted ? `${name} · ${formatQuantity(countRequests(counts, value))}` : name;
    return { value, label };
  });
}

function QueueCard({ item }: { item: Schema<'SupportQueueItem'> }) {
  const navigation = useNavigation();
  const { id: requestId, status, requester, latestMessage } = item;
  const requesterName = requester.displayName || requester.email;
  const time = FINISHED_STATUSES.includes(status)
    ? capitaliseText(formatRelativeDay(item.updatedAt))
    : `Waiting ${formatElapsedTime(item.waitingSince)}`;
  return (
    <RequestCard
      subject={item.subject}
      status={getAgentStatus(status)}
      time={time}
      excerpt={{
        author: latestMessage.fromAgent ? 'Support' : requesterName,
        text: latestMessage.excerpt,
      }}
      caption={describeRequest(item, requester.organisationName ?? requesterName)}
      onPress={() => navigation.navigate('SupportRequest', { requestId })}
    />
  );
}

function EmptyQueue({ filter, search }: { filter: QueueFilter; search: string }) {
  if (filter === 'active' && search === '') {
    const message = 'New requests and replies appear here.';
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nobody is waiting"
        message={message}
      />
    );
  }
  const message = search ? 'Try other words, or another status.' : 'Try another status.';
  return <EmptyState icon="search" title="No matching requests" message={message} />;
}

export function QueueScreen() {
  const [filter, setFilter] = useState<QueueFilter>('active');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const queueQuery = useSupportQueue(filter, search);
  const { hasNextPage, isFetching, isFetchingNextPage } = queueQuery;
  const counts = queueQuery.data?.pages[0]?.counts;
  const pages = queueQuery.isPlaceholderData ? undefined : queueQuery.data?.pages;
  const loadNextPage = () => void queueQuery.fetchNextPage();
  const subtitle =
    counts && search === ''
      ? `${formatCount(countRequests(counts, 'active'), 'request')} with support`
      : 'Requests from all users';

  return (
    <Screen header={<ScreenHeader variant="tab" title="Queue" subtitle={subtitle} />}>
      <View style={styles.search}>
        <TextField
          isLabelHidden
          label="Search requests"
          placeholder="Text or person"
          icon="search"
          returnKeyType="search"
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
          trailing={
            searchText !== '' && (
              <View style={styles.clearButton}>
                <IconButton icon="close" label="Clear search" onPress={() => setSearchText('')} />
              </View>
            )
          }
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          <ChipGroup
            label="Status"
            options={listFilterOptions(counts, search)}
            selectedValue={filter}
            onSelect={setFilter}
          />
        </ScrollView>
      </View>
      {pages ? (
        <ScreenList
          key={`${filter} ${search}`}
          layout="cards"
          items={pages.flatMap((page) => page.items)}
          getKey={(item) => item.id}
          renderItem={(item) => <QueueCard item={item} />}
          onEndReached={hasNextPage && !isFetching ? loadNextPage : undefined}
          footer={
            hasNextPage && (
              <AppButton
                needsConnection
                label="Show more"
                variant="text"
                isLoading={isFetchingNextPage}
                onPress={loadNextPage}
              />
            )
          }
          emptyState={<EmptyQueue filter={filter} search={search} />}
        />
      ) : (
        <QueryFallback queries={[{ ...queueQuery, data: undefined }]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  clearButton: { justifyContent: 'center' },
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
