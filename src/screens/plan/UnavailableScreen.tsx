import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';

const REASONS = {
  deleted: {
    icon: 'trash',
    title: 'No longer in the plan',
    message: 'It was deleted. Go back to see the current plan.',
  },
  coordinatorOnly: {
    icon: 'lock-closed',
    title: 'For the coordinator',
    message: 'Ask the coordinating organisation to make this change.',
  },
} as const;

type Props = {
  title: string;
  reason: keyof typeof REASONS;
};

/** For a link to a record that is gone, or to a form that the user's role cannot save. */
export function UnavailableScreen({ title, reason }: Props) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView>
        <EmptyState tone="neutral" {...REASONS[reason]} />
      </ScreenScrollView>
    </Screen>
  );
}
