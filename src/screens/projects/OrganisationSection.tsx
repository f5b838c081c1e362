import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';

type Props = {
  project: Schema<'Project'>;
};

/** What approvers and administrators manage for their own organisation. */
export function OrganisationSection({ project: { id: projectId, role } }: Props) {
  const navigation = useNavigation();
  const isAdministrator = role !== 'staff';
  return (
    <Section title="Your organisation">
      <ListCard>
        <ListRow
          title="Team timesheets"
          subtitle="Everyone’s months at a glance"
          leading={<IconTile icon="checkmark-done" />}
          onPress={() => navigation.navigate('TimesheetApprovals', { projectId })}
        />
        {isAdministrator && (
          <ListRow
            title="Team"
            subtitle="Staff and supervisors on this project"
            leading={<IconTile icon="people" />}
            onPress={() => navigation.navigate('ProjectTeam', { projectId })}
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
      </ListCard>
    </Section>
  );
}
