import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import type { Schema } from '../../lib/apiContract';

/** Everything that an agent sees of the person who sent the request. */
export function RequesterCard({ request }: { request: Schema<'SupportRequest'> }) {
  const { requester, appVersion, platform } = request;
  const name = requester.displayName || requester.email;
  return (
    <ListCard>
      <ListRow
        title={[name, requester.organisationName].filter(Boolean).join(' · ')}
        subtitle={requester.email}
        leading={<Monogram name={name} />}
      />
      <ListRow
        title={`App version ${appVersion || 'unknown'}`}
        subtitle={platform}
        leading={<IconTile icon="phone-portrait" />}
      />
    </ListCard>
  );
}
