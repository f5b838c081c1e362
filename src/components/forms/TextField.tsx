import { formatQuantity } from '@consorta/domain/numberFormat';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { getServices } from '../../services/registry';
import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { IsInSheetContext } from '../sheets/AppSheet';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** For a field under a heading that names it. Screen readers still get the label. */
  isLabelHidden?: boolean;
  /** A button beside the field. */
  trailing?: ReactNode;
  hint?: string;
  errorMessage?: string;
  icon?: IconName;
  /** A unit after the value: "EUR", "months". */
  suffix?: string;
  /** Shows a counter. Longer text is kept, and validation refuses it. */
  characterLimit?: number;
  inputRef?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  trailing,
  hint,
  errorMessage,
  icon,
  suffix,
  characterLimit,
  inputRef,
  style,
  ...inputProps
}: TextFieldProps) {
  const { palette, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: errorMessage !== undefined, isFocused });
  const isInSheet = use(IsInSheetContext);
  const { SheetTextInput } = getServices();
  const counter =
    characterLimit === undefined
      ? undefined
      : `${formatQuantity(inputProps.value?.length ?? 0)} / ${formatQuantity(characterLimit)}`;

  const sharedProps: TextInputProps = {
    // iOS moves a multiline field above the keyboard only if the field itself does not scroll.
    scrollEnabled: false,
    ...inputProps,
    'aria-label': label,
    accessibilityHint: errorMessage ?? hint,
    placeholderTextColor: palette.textMuted,
    keyboardAppearance: dark ? 'dark' : 'light',
    style: [styles.input, inputProps.multiline && styles.multiline, { color: palette.text }, style],
    onFocus(event) {
      setIsFocused(true);
      inputProps.onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      inputProps.onBlur?.(event);
    },
  };

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorMessage={errorMessage}
      counter={counter}
    >
      <View style={styles.row}>
        <View style={[boxStyle, styles.box]}>
          {icon && <AppIcon name={icon} tone="muted" />}
          {isInSheet ? (
            <SheetTextInput {...sharedProps} />
          ) : (
            <TextInput ref={inputRef} {...sharedProps} />
          )}
          {suffix !== undefined && (
            <AppText variant="label" tone="muted">
              {suffix}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    // No line height: iOS would push a single line of text off centre.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
