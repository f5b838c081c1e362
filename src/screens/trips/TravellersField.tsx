import { formatCount } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ListCard } from '../../components/Card';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { Monogram } from '../../components/Monogram';
import { SelectableRow } from '../../components/SelectableRow';
import { SectionFallback } from '../../components/states/QueryFallback';
import { useMembers } from '../../hooks/members';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import type { TripFormControl } from './tripForm';

const MAX_SUGGESTION_COUNT = 8;

type Props = {
  control: TripFormControl;
  trip: Schema<'Trip'> | undefined;
};

export function TravellersField({ control, trip }: Props) {
  const user = useCurrentUser();
  const membersQuery = useMembers();
  const { field, fieldState } = useController({ control, name: 'travellerIds' });
  const [searchText, setSearchText] = useState('');
  if (!membersQuery.data) {
    return <SectionFallback queries={[membersQuery]} />;
  }

  const selectedIds = field.value;
  const members = membersQuery.data.filter(
    ({ userId, isActive }) => isActive || trip?.travellerIds.includes(userId),
  );
  const matches = members.filter(({ displayName }) =>
    displayName.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const suggestions = matches.slice(0, MAX_SUGGESTION_COUNT);
  const visibleMembers = members.filter(
    (member) => suggestions.includes(member) || selectedIds.includes(member.userId),
  );
  const hiddenCount = matches.filter((member) => !visibleMembers.includes(member)).length;

  function findRemovalRestriction(userId: string): string | undefined {
    const status = trip?.travellers.find((traveller) => traveller.userId === userId)?.reportStatus;
    if (status === 'submitted' || status === 'approved') {
      return 'Has submitted an expense report';
    }
    return userId === user.id && !user.isAdministrator
      ? 'You travel on the trips you add'
      : undefined;
  }

  function toggleTraveller(userId: string) {
    const otherIds = selectedIds.filter((id) => id !== userId);
    field.onChange(selectedIds.includes(userId) ? otherIds : [...otherIds, userId]);
  }

  return (
    <>
      {members.length > MAX_SUGGESTION_COUNT && (
        <TextField
          label="Find a traveller"
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          hint={
            hiddenCount > 0
              ? `Search to find ${formatCount(hiddenCount, 'more person', 'more people')}.`
              : `${formatCount(matches.length, 'person', 'people')} found.`
          }
        />
      )}
      <FieldFrame
        label="Travellers"
        counter={`${selectedIds.length} chosen`}
        hint="Only they can file an expense report. Anyone who is not on the project yet joins it."
        errorMessage={fieldState.error?.message}
      >
        <ListCard>
          {visibleMembers.map(({ userId, displayName }) => (
            <SelectableRow
              key={userId}
              role="checkbox"
              title={displayName}
              subtitle={findRemovalRestriction(userId)}
              leading={<Monogram name={displayName} />}
              isSelected={selectedIds.includes(userId)}
              isDisabled={
                selectedIds.includes(userId) && findRemovalRestriction(userId) !== undefined
              }
              onPress={() => toggleTraveller(userId)}
            />
          ))}
        </ListCard>
      </FieldFrame>
    </>
  );
}
