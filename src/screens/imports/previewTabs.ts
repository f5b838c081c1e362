import { formatCount, formatQuantity } from '@consorta/domain/numberFormat';
import type { IconName } from '../../components/AppIcon';
import type { StatusTone } from '../../theme/colors';
import type { Schema } from '../../lib/apiContract';
import type { ImportTexts } from './importTexts';

type RowNotes = Schema<'ImportRowNotes'>;
type Change = Schema<'ImportChange'>;

const MAX_LISTED_ROW_COUNT = 5;

export const TAB_APPEARANCES = {
  problems: { label: 'Problems', icon: 'alert-circle', tone: 'danger' },
  replaced: { label: 'Replaced', icon: 'swap-horizontal', tone: 'warning' },
  added: { label: 'New', icon: 'add-circle', tone: 'success' },
  unchanged: { label: 'Unchanged', icon: 'checkmark', tone: 'neutral' },
  skipped: { label: 'Left out', icon: 'remove-circle', tone: 'neutral' },
} satisfies Record<string, { label: string; icon: IconName; tone: StatusTone }>;

export type TabName = keyof typeof TAB_APPEARANCES;

interface RowTexts {
  title: string;
  subtitle?: string;
  value?: string;
  message?: string;
}

/** A change is formatted only when it shows, because a file can have 20,000. */
export type PreviewItem = Change | (RowTexts & { key: string });

interface PreviewTab {
  name: TabName;
  count: number;
  items: PreviewItem[];
}

/** "Row 4", "Rows 4, 9" or "Rows 4, 5, 6, 7, 8 and 12 more". */
function describeRows({ rowNumbers, rowCount }: RowNotes['items'][number]): string {
  const listedRows = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT);
  const otherCount = rowCount - listedRows.length;
  const suffix = otherCount > 0 ? ` and ${formatQuantity(otherCount)} more` : '';
  return `${rowCount === 1 ? 'Row' : 'Rows'} ${listedRows.join(', ')}${suffix}`;
}

function listNoteItems({ items, omittedItemCount }: RowNotes): PreviewItem[] {
  const noteItems = items.map((note, index) => ({
    key: String(index),
    title: [describeRows(note), note.column].filter(Boolean).join(' · '),
    message: note.message,
  }));
  const title = formatCount(omittedItemCount, 'more is not listed', 'more are not listed');
  return omittedItemCount > 0 ? [...noteItems, { key: 'omitted', title }] : noteItems;
}

export function getItemKey(item: PreviewItem): string {
  return 'key' in item ? item.key : `${item.userId}/${item.startDate}`;
}

/** With `isOwn`, every change is the user's, so it does not repeat their name. */
export function describeChange(change: Change, texts: ImportTexts, isOwn: boolean): RowTexts {
  const dates = texts.formatDates(change);
  return {
    title: isOwn ? dates : change.displayName,
    subtitle: [!isOwn && dates, change.description].filter(Boolean).join(' · '),
    value: texts.formatValue(change.value),
    message: change.replacedDescription ? `Replaces ${change.replacedDescription}` : undefined,
  };
}

/** The tabs that have items, with what most needs a look first. */
export function listPreviewTabs({
  problems,
  changes,
  skippedRows,
}: Schema<'ImportPreview'>): PreviewTab[] {
  const changeTabs = (['replaced', 'added', 'unchanged'] as const).map((name) => {
    const items = changes.filter(({ action }) => action === name);
    return { name, count: items.length, items };
  });
  const tabs: PreviewTab[] = [
    { name: 'problems', count: problems.rowCount, items: listNoteItems(problems) },
    ...changeTabs,
    { name: 'skipped', count: skippedRows.rowCount, items: listNoteItems(skippedRows) },
  ];
  return tabs.filter(({ count }) => count > 0);
}
