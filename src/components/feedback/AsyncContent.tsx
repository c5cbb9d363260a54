import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import type {LoadStatus} from '../types';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';
import {Spinner} from './Spinner';

const FAILURE_TEXTS = {
  offline: {
    title: 'You’re offline',
    message: 'Check your connection and try again.',
  },
  error: {
    title: 'We couldn’t load this',
    message: 'Please try again in a moment.',
  },
};

interface AsyncContentProps {
  status: LoadStatus;
  /** True when `children` have data to show, even if it is stale. */
  hasContent: boolean;
  children?: ReactNode;
  onRetry(): unknown;
}

export function AsyncContent({
  status,
  hasContent,
  children,
  onRetry,
}: AsyncContentProps) {
  if (hasContent || status === 'ready') {
    return (
      <>
        {status === 'offline' && (
          <Banner
            tone="warning"
            icon={WifiOff}
            message="Offline. May be out of date."
          />
        )}
        {status === 'error' && (
          <Banner
            tone="warning"
            message="Couldn’t refresh."
            action={{label: 'Try again', onPress: onRetry}}
          />
        )}
        {children}
      </>
    );
  }
  if (status === 'loading') {
    return <Spinner />;
  }
  return (
    <EmptyState
      illustration={status}
      {...FAILURE_TEXTS[status]}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
