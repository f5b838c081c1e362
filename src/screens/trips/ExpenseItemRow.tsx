import {
  calculateEurValue,
  EURO,
  formatCurrencyAmount,
  formatFxRate,
} from '@consorta/domain/currency';
import { formatEuros } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatCalendarDate } from '../../lib/calendar';
import type { ExpenseItem } from '../../offline/kinds/expenseReportKind';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AttachmentThumbnail } from '../attachments/AttachmentThumbnail';
import { UploadFailureNotice } from '../attachments/UploadFailureNotice';
import { EXPENSE_CATEGORY_APPEARANCES } from './expenseCategories';

function MissingReceipt() {
  const borderColor = usePalette().borderInput;
  return (
    <View accessible role="img" aria-label="No receipt" style={[styles.noReceipt, { borderColor }]}>
      <AppIcon name="receipt-outline" size={18} tone="muted" />
    </View>
  );
}

type Props = {
  item: ExpenseItem;
  isRateShown: boolean;
  onPress?(): void;
  onRetryUpload?(): void;
};

export function ExpenseItemRow({ item, isRateShown, onPress, onRetryUpload }: Props) {
  const { attachment, currency } = item;
  const category = EXPENSE_CATEGORY_APPEARANCES[item.category];
  const title = item.description || category.label;
  const subtitle = `${category.label} · ${formatCalendarDate(item.date, 'd MMM')}`;
  const value = formatEuros(calculateEurValue(item));
  const paidAmount = currency === EURO ? 'Paid in EUR' : formatCurrencyAmount(item);

  const content = (
    <>
      <View style={styles.line}>
        <View style={styles.title}>
          <View style={styles.icon}>
            <AppIcon name={category.icon} size={16} />
          </View>
          <AppText variant="label" style={styles.titleText}>
            {title}
          </AppText>
        </View>
        <AppText variant="label" align="right" isFigure style={styles.figure}>
          {value}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
        <AppText variant="caption" tone="muted" align="right" isFigure style={styles.figure}>
          {paidAmount}
        </AppText>
      </View>
      {isRateShown && currency !== EURO && (
        <AppText variant="caption" tone="muted" align="right" isFigure>
          {formatFxRate(item)}
        </AppText>
      )}
    </>
  );

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        {attachment ? (
          <AttachmentThumbnail file={attachment} label={`Receipt for ${title}`} />
        ) : (
          <MissingReceipt />
        )}
        {onPress ? (
          <Touchable
            label={[title, subtitle, value, paidAmount].join(', ')}
            onPress={onPress}
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
      </View>
      {attachment && onRetryUpload && (
        <UploadFailureNotice
          file={attachment}
          title="Receipt upload failed"
          onRetry={onRetryUpload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  noReceipt: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.cell,
  },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexDirection: 'row', gap: 6, flexGrow: 1, flexBasis: 112 },
  icon: { paddingTop: 2 },
  titleText: { flex: 1 },
  figure: { marginLeft: 'auto' },
});
