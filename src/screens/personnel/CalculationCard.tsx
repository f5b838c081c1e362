import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import {
  listCalculationSteps,
  summariseCalculation,
  type CalculationStep,
  type RatedRow,
} from './calculationSteps';

type StepProps = {
  number: number;
  step: CalculationStep;
};

function StepRow({ number, step }: StepProps) {
  return (
    <View accessible style={styles.block}>
      <View style={styles.pair}>
        <AppText variant="label" style={styles.title}>
          <AppText variant="label" tone="accent">
            {number}.
          </AppText>{' '}
          {step.title}
        </AppText>
        <AppText variant="strong" align="right" isFigure style={styles.value}>
          {step.value}
        </AppText>
      </View>
      <AppText variant="secondary" tone="secondary">
        {step.explanation}
      </AppText>
      {step.terms.map(({ title, value }) => (
        <View key={title} style={styles.pair}>
          <AppText variant="caption" tone="muted" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted" align="right" isFigure style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function CalculationCard({ row }: { row: RatedRow }) {
  const backgroundColor = usePalette().surfaceInput;
  return (
    <ListCard>
      <View style={[styles.block, { backgroundColor }]}>
        <AppText selectable>{summariseCalculation(row)}</AppText>
      </View>
      {listCalculationSteps(row).map((step, index) => (
        <StepRow key={step.title} number={index + 1} step={step} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  value: { flexGrow: 1 },
});
