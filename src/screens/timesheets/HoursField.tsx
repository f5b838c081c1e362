import { Fraction } from '@consorta/domain/fraction';
import { parseNumberInput } from '@consorta/domain/numberInput';
import { HOURS_DECIMAL_PLACES, MAX_HOURS_PER_DAY } from '@consorta/domain/timesheetRules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { ColorDot } from '../../components/ColorDot';
import { useFieldBoxStyle } from '../../components/forms/FieldFrame';
import { IconButton } from '../../components/IconButton';
import type { Schema } from '../../lib/apiContract';
import { getServices } from '../../services/registry';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { useIsNarrowEditor } from './useIsNarrowEditor';

const HOUR_OPTIONS = ['2', '4', '8'].map((value) => ({ value, label: `${value} h` }));
const STEP_HOURS = '0.5';
const MAX_TEXT_LENGTH = '23.75'.length;

type Props = {
  workPackage: Schema<'WorkPackage'>;
  hours: string;
  onChange(hours: string): void;
};

function parseHours(text: string): string | undefined {
  const decimal = parseNumberInput(text.trim() || '0', HOURS_DECIMAL_PLACES);
  return decimal && Fraction.from(decimal).toDecimalString(HOURS_DECIMAL_PLACES);
}

/** Presets, a stepper and typed hours for one work package, inside a bottom sheet. */
export function HoursField({ workPackage, hours, onChange }: Props) {
  const { palette, dark } = useAppTheme();
  const { SheetTextInput } = getServices();
  const isNarrow = useIsNarrowEditor();
  const [typedText, setTypedText] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = typedText !== undefined && parseHours(typedText) === undefined;
  const boxStyle = useFieldBoxStyle({ hasError, isFocused });
  const currentHours = Fraction.from(hours);
  const name = `WP${workPackage.number}`;

  function selectHours(newHours: Fraction) {
    setTypedText(undefined);
    onChange(newHours.isLessThan(0) ? '0' : newHours.toDecimalString(HOURS_DECIMAL_PLACES));
  }

  function handleTextChange(text: string) {
    setTypedText(text);
    const parsedHours = parseHours(text);
    if (parsedHours !== undefined) {
      onChange(parsedHours);
    }
  }

  return (
    <View style={[styles.field, { borderColor: palette.divider }]}>
      <View style={styles.heading}>
        <ColorDot colorIndex={workPackage.number - 1} />
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {name} {workPackage.title}
        </AppText>
      </View>
      <View style={styles.controls}>
        <ChipGroup
          label={`${name} presets`}
          options={isNarrow ? HOUR_OPTIONS.slice(1) : HOUR_OPTIONS}
          selectedValue={hours}
          onSelect={(preset) => selectHours(Fraction.from(preset === hours ? 0 : preset))}
        />
        <View style={[boxStyle, styles.stepper]}>
          <IconButton
            icon="remove"
            label={`Half an hour less on ${name}`}
            variant="plain"
            isDisabled={currentHours.isZero()}
            onPress={() => selectHours(currentHours.subtract(STEP_HOURS))}
          />
          <SheetTextInput
            aria-label={`Hours on ${name}`}
            value={typedText ?? (currentHours.isZero() ? '' : hours)}
            placeholder="0"
            placeholderTextColor={palette.textMuted}
            inputMode="decimal"
            keyboardAppearance={dark ? 'dark' : 'light'}
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            onChangeText={handleTextChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { color: palette.text }]}
          />
          <IconButton
            icon="add"
            label={`Half an hour more on ${name}`}
            variant="plain"
            isDisabled={!currentHours.isLessThan(MAX_HOURS_PER_DAY)}
            onPress={() => selectHours(currentHours.add(STEP_HOURS))}
          />
        </View>
      </View>
      {hasError && (
        <AppText variant="caption" tone="danger" role="alert" align="right">
          Enter the hours as a number, such as 7,5.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stepper: { minHeight: MIN_TOUCH_SIZE, gap: 0, paddingHorizontal: 0 },
  input: {
    width: 56,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
