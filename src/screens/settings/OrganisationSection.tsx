import { getCountryName } from '@consorta/domain/countries';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../hooks/session';

/** For a support agent, the only user who passes Onboarding without an organisation. */
function NoOrganisationSection() {
  const navigation = useNavigation();
  return (
    <Section title="Organisation" summary="Optional">
      <ListCard>
        <ListRow
          title="Enter invite code"
          subtitle="Join your organisation"
          leading={<IconTile icon="key" />}
          onPress={() => navigation.navigate('EnterInviteCode')}
        />
        <ListRow
          title="Create organisation"
          subtitle="To work on projects of your own"
          leading={<IconTile icon="business" />}
          onPress={() => navigation.navigate('CreateOrganisation')}
        />
      </ListCard>
    </Section>
  );
}

export function OrganisationSection() {
  const navigation = useNavigation();
  const { organisation, isAdministrator } = useCurrentUser();
  if (!organisation) {
    return <NoOrganisationSection />;
  }

  return (
    <Section title="Organisation" summary={isAdministrator ? 'Administrator' : 'Staff member'}>
      <ListCard>
        <ListRow
          title={organisation.legalName}
          subtitle={`${organisation.shortName} · ${getCountryName(organisation.country)}`}
          leading={<IconTile icon="business" />}
          onPress={isAdministrator ? () => navigation.navigate('EditOrganisation') : undefined}
        />
        {isAdministrator && (
          <ListRow
            title="Staff"
            subtitle="Members, roles and invites"
            leading={<IconTile icon="people" />}
            onPress={() => navigation.navigate('Staff')}
          />
        )}
        {isAdministrator && (
          <ListRow
            title="Personnel rates"
            subtitle="Annual costs and daily rates"
            leading={<IconTile icon="cash" />}
            onPress={() => navigation.navigate('PersonnelRates')}
          />
        )}
        <ListRow
          title="Enter invite code"
          subtitle="Join another project"
          leading={<IconTile icon="key" />}
          onPress={() => navigation.navigate('EnterInviteCode')}
        />
      </ListCard>
    </Section>
  );
}
