import { formatMonthNumbers } from '@consorta/domain/planRules';
import { IconButton } from '../../components/IconButton';
import { HeaderStepper } from '../../components/screen/HeaderStepper';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import type { Schema } from '../../lib/apiContract';
import { preventLineBreaks } from '../../lib/lineBreaks';
import { countStartedMonths, describeProgress } from '../../lib/projectProgress';
import { getProjectYear, getYearMonths } from './monthScale';
import { formatRangeDates } from './timelineLanes';

type Props = {
  project: Schema<'Project'>;
  /** The project year on screen. Undefined shows the whole project. */
  year: number | undefined;
  onYearChange(year: number | undefined): void;
};

export function TimelineHeader({ project, year, onYearChange }: Props) {
  const yearCount = getProjectYear(project.durationMonths);
  const yearMonths = year === undefined ? undefined : getYearMonths(year, project.durationMonths);
  const timeText = yearMonths ? formatRangeDates(project, yearMonths) : describeProgress(project);
  const zoomAction =
    year === undefined
      ? ({
          icon: 'expand',
          label: 'Zoom in to one year',
          onPress: () => onYearChange(getProjectYear(countStartedMonths(project))),
        } as const)
      : ({
          icon: 'contract',
          label: 'Show the whole project',
          onPress: () => onYearChange(undefined),
        } as const);

  return (
    <ScreenHeader
      title="Timeline"
      subtitle={`${project.acronym} · ${preventLineBreaks(timeText)}`}
      trailing={yearCount > 1 && <IconButton {...zoomAction} variant="header" />}
    >
      {year !== undefined && yearMonths && (
        <HeaderStepper
          label={`Year ${year}, ${formatMonthNumbers(yearMonths)}`}
          unit="year"
          onPrevious={year > 1 ? () => onYearChange(year - 1) : undefined}
          onNext={year < yearCount ? () => onYearChange(year + 1) : undefined}
        />
      )}
    </ScreenHeader>
  );
}
