import { formatQuantity } from '@consorta/domain/numberFormat';
import { ListCard } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { ListRow } from '../../components/ListRow';
import { AppSheet } from '../../components/sheets/AppSheet';
import type { Schema } from '../../lib/apiContract';
import { formatDayName } from '../timesheets/timesheetDays';

type Props = {
  date: string;
  timesheet: Schema<'TimesheetMonth'>;
  workPackages: readonly Schema<'WorkPackage'>[];
  onClose(): void;
};

export function DayHoursSheet({ date, timesheet, workPackages, onClose }: Props) {
  const otherHours = timesheet.otherHoursByDate[date];
  return (
    <AppSheet title={formatDayName(date)} onClose={onClose}>
      <ListCard>
        {workPackages.map(({ id, number, title }) => {
          const entry = timesheet.entries.find((item) => item.date === date && item.wpId === id);
          return (
            entry && (
              <ListRow
                key={id}
                title={`WP${number} ${title}`}
                value={`${formatQuantity(entry.hours)} h`}
                leading={<ColorDot colorIndex={number - 1} />}
              />
            )
          );
        })}
        {otherHours !== undefined && (
          <ListRow
            title="In other projects"
            titleTone="secondary"
            value={`${formatQuantity(otherHours)} h`}
          />
        )}
      </ListCard>
    </AppSheet>
  );
}
