import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { usePersonnelYear } from '../../hooks/personnelYears';
import { CostEntryForm } from './CostEntryForm';
import { EmploymentForm } from './EmploymentForm';
import { ParentalLeaveForm } from './ParentalLeaveForm';
import type { RangeFormProps } from './RangeFormScreen';

export type RangeKind = 'costEntry' | 'employment' | 'parentalLeave';

type FormProps = Pick<RangeFormProps, 'latestRecord' | 'startDate'> & { kind: RangeKind };

/** Saving sends the version that the form opened with, so that it overwrites no unseen change. */
function RangeForm({ kind, ...props }: FormProps) {
  const [record, setRecord] = useState(props.latestRecord);
  const formProps = { ...props, record, onReload: setRecord };
  switch (kind) {
    case 'employment':
      return <EmploymentForm key={record.version} {...formProps} />;
    case 'parentalLeave':
      return <ParentalLeaveForm key={record.version} {...formProps} />;
    default:
      return <CostEntryForm key={record.version} {...formProps} />;
  }
}

type Props = StaticScreenProps<{
  userId: string;
  year: string;
  kind: RangeKind;
  /** Of the edited item. Omitted for a new one. */
  startDate?: string;
}>;

export function EditPersonnelRangeScreen({ route }: Props) {
  const { userId, year, kind, startDate } = route.params;
  const recordQuery = usePersonnelYear(userId, Number(year));
  if (!recordQuery.data) {
    return <QueryFallbackScreen title="Contracts and costs" queries={[recordQuery]} />;
  }
  return <RangeForm kind={kind} latestRecord={recordQuery.data} startDate={startDate} />;
}
