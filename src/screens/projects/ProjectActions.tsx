import { hasProjectRole, type ProjectRole } from '@consorta/domain/projectRules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';

const ACTIONS = [
  { label: 'Invite partner', icon: 'person-add', route: 'InvitePartner', role: 'coordinator' },
  { label: 'Timesheets', icon: 'time', route: 'Timesheet', role: 'staff' },
  { label: 'Trips', icon: 'airplane', route: 'Trips', role: 'staff' },
  { label: 'Reports', icon: 'document-text', route: 'Reports', role: 'partnerAdmin' },
] as const satisfies { label: string; icon: IconName; route: string; role: ProjectRole }[];

type Props = {
  project: Schema<'Project'>;
};

export function ProjectActions({ project }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {ACTIONS.filter(({ role }) => hasProjectRole(project.role, role)).map((action) => (
        <Touchable
          key={action.route}
          label={action.label}
          onPress={() => navigation.navigate(action.route, { projectId: project.id })}
          style={styles.action}
        >
          <Card style={styles.tile}>
            <AppIcon name={action.icon} size={22} tone="accent" />
          </Card>
          <View style={styles.label}>
            <AppText
              variant="caption"
              align="center"
              numberOfLines={action.label.split(' ').length}
              adjustsFontSizeToFit
            >
              {action.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, gap: SPACING.xs + 2 },
  tile: { alignItems: 'center', paddingVertical: SPACING.md + 2 },
  // A label may use the gaps beside its tile, so that it stays whole on narrow phones.
  label: { marginHorizontal: -SPACING.xs },
});
