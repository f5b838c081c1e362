import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

type Props<Value> = {
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
};

/** A single choice among a few options. */
export function ChipGroup<Value>({ label, options, selectedValue, onSelect }: Props<Value>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const tone = isSelected ? 'default' : 'secondary';
        const colors = isSelected
          ? { backgroundColor: palette.surfaceSelected, borderColor: palette.accentText }
          : { backgroundColor: palette.surface, borderColor: palette.border };
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.chip, colors]}
          >
            {option.icon && <AppIcon name={option.icon} size={16} />}
            <AppText variant="label" tone={tone}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
