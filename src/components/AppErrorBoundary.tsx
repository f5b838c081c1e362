import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { Screen } from './screen/Screen';
import { ScreenHeader } from './screen/ScreenHeader';
import { ScreenScrollView } from './screen/ScreenScrollView';
import { EmptyState } from './states/EmptyState';

function RenderErrorScreen({ onRetry }: { onRetry(): void }) {
  const canGoBack = useNavigation().canGoBack();
  return (
    <Screen header={<ScreenHeader title="Consorta" variant={canGoBack ? 'compact' : 'tab'} />}>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="Something went wrong"
          message="This screen could not be shown. Everything that you saved is safe."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

type Props = {
  children: ReactNode;
};

/** Wraps one route, so that a render error leaves the screens under it and their forms intact. */
export class AppErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <RenderErrorScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
