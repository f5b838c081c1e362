import type { ReactNode } from 'react';
import { AppIcon, type IconName } from './AppIcon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const ICONS: Record<Props['role'], { selected: IconName; unselected: IconName }> = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

type Props = {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

export function SelectableRow({ role, isSelected, isDisabled, onPress, ...rowProps }: Props) {
  const icon = isSelected ? ICONS[role].selected : ICONS[role].unselected;
  return (
    <Touchable
      label={[rowProps.title, rowProps.subtitle, rowProps.value].filter(Boolean).join(', ')}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <ListRow
        {...rowProps}
        titleTone={isDisabled ? 'muted' : 'default'}
        trailing={
          <AppIcon name={icon} size={24} tone={isSelected && !isDisabled ? 'accent' : 'muted'} />
        }
      />
    </Touchable>
  );
}
