import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';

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
  return <EmptyStateScreen screenTitle={title} tone="neutral" {...REASONS[reason]} />;
}
