import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame';

type Props = {
  label: string;
  hint?: string;
  errorMessage?: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress(): void;
};

/** A field that opens a picker instead of the keyboard. */
export function PickerField({ valueText, placeholder, icon, onPress, ...frameProps }: Props) {
  const boxStyle = useFieldBoxStyle({ hasError: frameProps.errorMessage !== undefined });
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable label={`${frameProps.label}, ${text}`} onPress={() => onPress()} style={boxStyle}>
        <AppText
          tone={valueText === undefined ? 'muted' : 'default'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </AppText>
        <AppIcon name={icon} size={18} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.xs },
});
