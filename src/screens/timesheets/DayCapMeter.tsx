import type { Fraction } from '@consorta/domain/fraction';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { UsageMeter } from '../../components/UsageMeter';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

type Props = {
  year: number;
  usedDays: Fraction;
  dayCap: string;
};

export function DayCapMeter({ year, usedDays, dayCap }: Props) {
  const dangerColor = usePalette().status.danger.text;
  const isAboveCap = usedDays.isGreaterThan(dayCap);
  const isAtCap = !usedDays.isLessThan(dayCap);
  return (
    <View accessible style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="secondary" tone="secondary">
          {year}, all projects
        </AppText>
        <AppText variant="label" tone={isAboveCap ? 'danger' : 'default'}>
          {formatQuantity(usedDays)} of {formatQuantity(dayCap)} days
        </AppText>
      </View>
      <UsageMeter
        ratio={isAtCap ? 1 : usedDays.divide(dayCap).toNumber()}
        color={isAboveCap ? dangerColor : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
