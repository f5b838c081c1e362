import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, getToday } from '../../lib/calendar';
import { describeProgress, getRoleLabel } from '../../lib/projectProgress';
import { SPACING } from '../../theme/metrics';
import { PeriodTrack } from './PeriodTrack';

type Props = {
  project: Schema<'Project'>;
  trailing?: ReactNode;
};

export function ProjectHeader({ project, trailing }: Props) {
  return (
    <ScreenHeader
      variant="project"
      title={project.acronym}
      subtitle={`Grant ${project.grantNumber} · ${getRoleLabel(project)}`}
      trailing={trailing}
    >
      <View style={styles.progress}>
        <View style={styles.progressText}>
          <AppText variant="amount" tone="onGradient">
            {describeProgress(project)}
          </AppText>
          {project.endDate >= getToday() && (
            <AppText variant="caption" tone="onGradient">
              Ends {formatCalendarDate(project.endDate)}
            </AppText>
          )}
        </View>
        <PeriodTrack project={project} isInHeader />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  progressText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
