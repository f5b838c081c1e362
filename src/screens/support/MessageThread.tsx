import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePullToRefresh } from '../../components/screen/usePullToRefresh';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { SPACING } from '../../theme/metrics';
import { MessageBubble } from './MessageBubble';
import { capitaliseText, formatRelativeDay } from './supportLabels';
import type { ThreadMessage } from './threadMessages';

/** The screen's header can truncate a longer subject, so the thread repeats it. */
const MAX_HEADER_SUBJECT_LENGTHS = { regular: 30, narrow: 16 };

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
  const maxSubjectLength = MAX_HEADER_SUBJECT_LENGTHS[useIsNarrowWindow() ? 'narrow' : 'regular'];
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
            {subject.length > maxSubjectLength && (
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
