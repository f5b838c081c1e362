import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ title, subtitle, isOn, isDisabled, onChange }: Props) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessible
          accessibilityState={{ checked: isOn }}
          aria-label={title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
