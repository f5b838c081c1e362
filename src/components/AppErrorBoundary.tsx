import { Component, type ReactNode } from 'react';
import { Screen } from './screen/Screen';
import { ScreenScrollView } from './screen/ScreenScrollView';
import { EmptyState } from './states/EmptyState';

type Props = {
  children: ReactNode;
};

export class AppErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle"
            tone="danger"
            title="Something went wrong"
            message="This screen could not be shown. Everything that you saved is safe."
            action={{ label: 'Start again', onPress: () => this.setState({ hasFailed: false }) }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
