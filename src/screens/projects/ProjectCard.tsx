import { formatCount } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import type { Schema } from '../../lib/apiContract';
import {
  countStartedMonths,
  describeProgress,
  findPeriodOfMonth,
  getRoleLabel,
} from '../../lib/projectProgress';
import { SPACING } from '../../theme/metrics';
import { getPeriodStatus } from './PeriodRow';
import { PeriodTrack } from './PeriodTrack';

type Props = {
  project: Schema<'Project'>;
  /** Undefined until the tasks have loaded. */
  taskCount: number | undefined;
  onPress(): void;
};

function describeTaskCount(taskCount: number): string {
  return taskCount === 0 ? 'No open tasks' : formatCount(taskCount, 'open task');
}

export function ProjectCard({ project, taskCount, onPress }: Props) {
  const period = findPeriodOfMonth(project, countStartedMonths(project));
  const details = `${getRoleLabel(project)} · Grant ${project.grantNumber}`;
  const progress = describeProgress(project);
  const tasks = taskCount === undefined ? '' : describeTaskCount(taskCount);
  const taskTone = taskCount ? 'accent' : 'muted';
  const label = [project.acronym, details, progress, tasks].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={onPress}>
      <Card>
        <View style={styles.summary}>
          <View style={styles.row}>
            <AppText variant="title" style={styles.growingText}>
              {project.acronym}
            </AppText>
            {period && (
              <View style={styles.row}>
                <AppText variant="caption" tone="secondary">
                  Period {period.index}
                </AppText>
                <StatusBadge status={getPeriodStatus(period)} />
              </View>
            )}
          </View>
          {project.title ? (
            <AppText variant="secondary" tone="secondary" numberOfLines={2}>
              {project.title}
            </AppText>
          ) : null}
          <AppText variant="caption" tone="muted">
            {details}
          </AppText>
        </View>
        <PeriodTrack project={project} />
        <View style={styles.row}>
          <AppText variant="label" style={styles.growingText}>
            {progress}
          </AppText>
          <View style={styles.row}>
            <AppText variant="label" tone={taskTone}>
              {tasks}
            </AppText>
            <AppIcon name="chevron-forward" size={16} tone={taskTone} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  growingText: { flexGrow: 1, flexShrink: 1 },
});
