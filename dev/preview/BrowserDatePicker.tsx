import { useRef } from 'react';
import { AppButton } from '../../src/components/AppButton';
import { AppSheet } from '../../src/components/sheets/AppSheet';
import type { DatePickerProps } from '../../src/services/types';

export function BrowserDatePicker(props: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <AppSheet title="Choose a date" onClose={props.onDismiss}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Chosen date"
        defaultValue={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        style={{ padding: 12, fontSize: 16 }}
      />
      <AppButton
        label="Done"
        onPress={() => props.onSelect(inputRef.current?.value || props.value)}
      />
    </AppSheet>
  );
}
