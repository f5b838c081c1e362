import { formatQuantity } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { TextField } from '../forms/TextField';
import { SelectableRow } from '../SelectableRow';
import { AppSheet } from './AppSheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MAX_VISIBLE_OPTION_COUNT = 40;

export interface SelectOption {
  value: string;
  label: string;
  description?: string;
}

type ListProps = {
  options: readonly SelectOption[];
  selectedValue: string | undefined;
  onSelect(value: string): void;
};

function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function OptionList({ options, selectedValue, onSelect }: ListProps) {
  const [searchText, setSearchText] = useState('');
  const searchTerm = toSearchText(searchText.trim());
  const matches = options.filter(({ label, description = '' }) =>
    toSearchText(`${label} ${description}`).includes(searchTerm),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <TextField
          label="Search"
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
        />
      )}
      {matches.length === 0 ? (
        <AppText tone="muted" align="center">
          Nothing matches. Try another spelling.
        </AppText>
      ) : (
        <ListCard>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(({ value, label, description }) => (
            <SelectableRow
              key={value}
              role="radio"
              title={label}
              subtitle={description}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          ))}
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <AppText variant="secondary" tone="muted" align="center">
          Search to find {formatQuantity(hiddenCount)} more.
        </AppText>
      )}
    </>
  );
}

type Props = ListProps & {
  title: string;
  onClose(): void;
};

export function OptionSheet({ title, onClose, ...listProps }: Props) {
  const isSearchable = listProps.options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  return (
    <AppSheet title={title} isFullHeight={isSearchable} onClose={onClose}>
      <OptionList {...listProps} />
    </AppSheet>
  );
}
