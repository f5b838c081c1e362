import { NOT_TRAVELLER_MESSAGE } from '@consorta/domain/expenseRules';
import type { ComponentProps } from 'react';
import { Notice } from '../../components/Notice';
import type { Schema } from '../../lib/apiContract';

export function LockedNotice({ trip }: { trip: Schema<'Trip'> }) {
  return (
    trip.isLocked && (
      <Notice
        tone="neutral"
        title={`Locked by period ${trip.periodIndex}`}
        message="The period has been submitted, so this trip and its expenses can no longer be changed."
      />
    )
  );
}

export function ReturnedNotice({ report }: { report: Schema<'ExpenseReport'> | null }) {
  return (
    report?.status === 'returned' && (
      <Notice
        tone="warning"
        icon="arrow-undo"
        title={`Returned by ${report.reviewerName ?? 'an approver'}`}
        message={report.comment}
      />
    )
  );
}

type RemovedProps = Pick<ComponentProps<typeof Notice>, 'action'> & {
  /** Undefined when it is the signed-in user. */
  name?: string;
};

export function RemovedTravellerNotice({ name, action }: RemovedProps) {
  return (
    <Notice
      tone="danger"
      icon="ban"
      title={`${name ? `${name} was` : 'You were'} removed from this trip`}
      message={NOT_TRAVELLER_MESSAGE}
      action={action}
    />
  );
}
