import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppButton } from '../../components/AppButton';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { STATUSES } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';
import { formatTimestamp } from '../../lib/calendar';
import type { StatusTone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

type Entry = Schema<'HistoryEntry'>;
type Change = Schema<'HistoryChange'>;

const COLLAPSED_CHANGE_COUNT = 4;

const KIND_APPEARANCES: Record<Entry['kind'], { icon: IconName; tone?: StatusTone }> = {
  created: { icon: 'add-circle' },
  changed: { icon: 'create' },
  deleted: { icon: 'trash', tone: 'danger' },
  submitted: STATUSES.submitted,
  approved: STATUSES.approved,
  returned: STATUSES.returned,
};

function describeChange({ label, oldValue, newValue }: Change): string {
  if (oldValue === null) {
    return `${label}: ${newValue}`;
  }
  return newValue === null
    ? `${label}: ${oldValue} removed`
    : `${label}: from ${oldValue} to ${newValue}`;
}

function ChangeRow({ change }: { change: Change }) {
  const { label, oldValue, newValue } = change;
  return (
    <View accessible role="listitem" aria-label={describeChange(change)} style={styles.change}>
      <AppText variant="secondary" tone="secondary" style={styles.text}>
        {label}
      </AppText>
      <View style={styles.values}>
        {oldValue !== null && (
          <>
            <AppText variant="secondary" tone="muted" align="right" style={styles.text}>
              {oldValue}
            </AppText>
            <AppIcon name="arrow-forward" size={14} tone="muted" />
          </>
        )}
        <AppText
          variant="label"
          tone={newValue === null ? 'danger' : 'default'}
          align="right"
          style={styles.text}
        >
          {newValue ?? 'Removed'}
        </AppText>
      </View>
    </View>
  );
}

type Props = {
  entry: Entry;
  isExpanded: boolean;
  onExpand(): void;
};

export function HistoryEntryCard({ entry, isExpanded, onExpand }: Props) {
  const { title, actorName, occurredAt, saveCount, comment, changes } = entry;
  const { icon, tone } = KIND_APPEARANCES[entry.kind];
  const isCollapsed = !isExpanded && changes.length > COLLAPSED_CHANGE_COUNT + 1;
  const visibleChanges = isCollapsed ? changes.slice(0, COLLAPSED_CHANGE_COUNT) : changes;

  return (
    <Card style={isCollapsed && styles.collapsedCard}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {actorName} · {formatTimestamp(occurredAt)}
            {saveCount > 1 && ` · ${saveCount} saves`}
          </AppText>
        </View>
      </View>
      {comment !== null && <Notice tone={tone ?? 'info'} icon="chatbubble" title={comment} />}
      {changes.length > 0 && <Divider bold />}
      {changes.length > 0 && (
        <View role="list" style={styles.changes}>
          {visibleChanges.map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
        </View>
      )}
      {isCollapsed && (
        <AppButton
          label={`Show ${changes.length - COLLAPSED_CHANGE_COUNT} more`}
          variant="text"
          onPress={onExpand}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsedCard: { paddingBottom: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  changes: { gap: SPACING.sm },
  change: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  values: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  text: { flexShrink: 1 },
  expandButton: { marginTop: -SPACING.sm },
});
