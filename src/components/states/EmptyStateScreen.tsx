import type { ComponentProps } from 'react';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScreenScrollView } from '../screen/ScreenScrollView';
import { EmptyState } from './EmptyState';

type Props = ComponentProps<typeof EmptyState> & { screenTitle: string };

/** A whole screen that says why its record cannot be shown. */
export function EmptyStateScreen({ screenTitle, ...emptyStateProps }: Props) {
  return (
    <Screen header={<ScreenHeader title={screenTitle} />}>
      <ScreenScrollView>
        <EmptyState {...emptyStateProps} />
      </ScreenScrollView>
    </Screen>
  );
}
