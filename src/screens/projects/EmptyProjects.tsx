import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { PromptCard } from '../../components/PromptCard';
import { useCurrentUser } from '../../hooks/session';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { InviteCodeCard } from '../people/InviteCodeCard';

function ProjectStackIllustration() {
  const { surface, surfaceSelected, border, borderInput, progressFill } = usePalette();
  const card = { rx: 14, fill: surface, stroke: border };
  return (
    <Svg width={202} height={88} aria-hidden>
      <Rect {...card} x={33} y={1} width={136} height={40} opacity={0.5} />
      <Rect {...card} x={17} y={9} width={168} height={40} opacity={0.75} />
      <Rect {...card} x={1} y={19} width={200} height={68} />
      <Rect x={17} y={34} width={56} height={10} rx={5} fill={borderInput} />
      <Rect x={149} y={32} width={36} height={14} rx={7} fill={surfaceSelected} />
      <Rect x={17} y={51} width={104} height={6} rx={3} fill={surfaceSelected} />
      <Rect x={74} y={67} width={54} height={6} rx={3} fill={surfaceSelected} />
      <Rect x={131} y={67} width={54} height={6} rx={3} fill={surfaceSelected} />
      <Rect x={17} y={67} width={54} height={6} rx={3} fill={progressFill} />
    </Svg>
  );
}

export function EmptyProjects() {
  const navigation = useNavigation();
  const { isAdministrator } = useCurrentUser();

  return (
    <View style={styles.container}>
      <View style={styles.introduction}>
        <ProjectStackIllustration />
        <AppText variant="title" role="heading" style={styles.title}>
          No projects yet
        </AppText>
        <AppText variant="secondary" tone="secondary" align="center">
          {isAdministrator
            ? 'Start your own, or join your consortium.'
            : 'Ask an administrator to add you to a project, or enter a code.'}
        </AppText>
      </View>
      {isAdministrator && (
        <PromptCard
          icon="briefcase"
          title="Create project"
          message="For coordinators. Add the grant details, then invite your partners."
        >
          <AppButton
            label="Create project"
            icon="add"
            onPress={() => navigation.navigate('CreateProject')}
          />
        </PromptCard>
      )}
      <InviteCodeCard
        onJoined={({ projectId }) => projectId && navigation.navigate('ProjectHome', { projectId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  introduction: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  title: { marginTop: SPACING.md },
});
