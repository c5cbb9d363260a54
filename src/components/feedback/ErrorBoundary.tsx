import {Component, type ReactNode} from 'react';
import {Button} from '../controls/Button';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Requires a `SafeAreaProvider` ancestor. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen
        footer={
          <Button
            label="Try again"
            onPress={() => this.setState({hasError: false})}
          />
        }>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="If you have a ride in progress, it’s safe. Try again to get back to it."
        />
      </Screen>
    );
  }
}
