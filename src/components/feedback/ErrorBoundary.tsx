import {Component, type ReactNode} from 'react';
import {Button} from '../controls/Button';
import {Screen} from '../layout/Screen';
import {useLocale} from '../useLocale';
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
    return <ErrorScreen onRetry={() => this.setState({hasError: false})} />;
  }
}

function ErrorScreen({onRetry}: {onRetry(): void}) {
  const {t} = useLocale();
  return (
    <Screen
      footer={<Button label={t('common.action.tryAgain')} onPress={onRetry} />}>
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}
