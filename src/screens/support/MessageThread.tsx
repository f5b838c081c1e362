import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePullToRefresh } from '../../components/screen/usePullToRefresh';
import { SPACING } from '../../theme/metrics';
import { MessageBubble } from './MessageBubble';
import { capitaliseText, formatRelativeDay } from './supportLabels';
import type { ThreadMessage } from './threadMessages';

/** On a small phone, the screen's header cuts off a longer subject. */
const MAX_HEADER_SUBJECT_LENGTH = 30;

type Props = {
  subject: string;
  messages: readonly ThreadMessage[];
  header?: ReactElement;
  footer?: ReactElement;
};

function formatDayHeading(message: ThreadMessage | undefined): string | undefined {
  return message && capitaliseText(formatRelativeDay(message.timestamp, 'EEEE d MMMM'));
}

/** Shows the latest message on opening, when one is added, and when the keyboard takes space. */
export function MessageThread({ subject, messages, header, footer }: Props) {
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const refreshControl = usePullToRefresh();
  const showLatestMessage = () => void listRef.current?.scrollToEnd({ animated: false });
  useEffect(showLatestMessage, [messages.length]);

  return (
    <View style={styles.container} onLayout={showLatestMessage}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {formatDayHeading(item) !== formatDayHeading(messages[index - 1]) && (
              <AppText variant="caption" tone="muted" align="center" role="heading">
                {formatDayHeading(item)}
              </AppText>
            )}
            <MessageBubble message={item} />
          </View>
        )}
        ListHeaderComponent={
          <>
            {subject.length > MAX_HEADER_SUBJECT_LENGTH && (
              <AppText selectable variant="strong" style={styles.item}>
                {subject}
              </AppText>
            )}
            {header && <View style={styles.item}>{header}</View>}
          </>
        }
        ListFooterComponent={footer}
        onLoad={showLatestMessage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  item: { gap: SPACING.md, paddingTop: SPACING.md },
});
