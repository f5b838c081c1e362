import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { StatusBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';

type Person = Pick<Schema<'Member'>, 'userId' | 'displayName' | 'email'>;

export const ROLE_BADGES = {
  administrator: { label: 'Administrator', icon: 'shield-checkmark', tone: 'info' },
  supervisor: { label: 'Supervisor', icon: 'checkmark-done', tone: 'success' },
  staff: { label: 'Staff', icon: 'person', tone: 'neutral' },
  deactivated: { label: 'Deactivated', icon: 'remove-circle', tone: 'warning' },
} satisfies Record<string, StatusAppearance>;

/** A person who has not finished Onboarding has no name yet. */
export function getPersonName({ displayName, email }: Person): string {
  return displayName || email;
}

type Props = {
  person: Person;
  badge: StatusAppearance;
  onPress?(): void;
};

export function PersonRow({ person, badge, onPress }: Props) {
  const name = getPersonName(person);
  const isCurrentUser = useCurrentUser().id === person.userId;
  return (
    <ListRow
      title={isCurrentUser ? `${name} (you)` : name}
      subtitle={person.email}
      leading={<Monogram name={name} />}
      detail={<StatusBadge status={badge} isInline />}
      statusLabel={badge.label}
      onPress={onPress}
    />
  );
}
