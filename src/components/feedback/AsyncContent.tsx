import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import type {LoadStatus} from '../types';
import {useLocale} from '../useLocale';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';
import {Spinner} from './Spinner';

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
  const {t} = useLocale();
  if (hasContent || status === 'ready') {
    return (
      <>
        {status === 'offline' && (
          <Banner
            tone="warning"
            icon={WifiOff}
            message={t('common.load.offline.stale')}
          />
        )}
        {status === 'error' && (
          <Banner
            tone="warning"
            message={t('common.load.error.stale')}
            action={{label: t('common.action.tryAgain'), onPress: onRetry}}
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
      title={t(`common.load.${status}.title`)}
      message={t(`common.load.${status}.message`)}
      action={{label: t('common.action.tryAgain'), onPress: onRetry}}
    />
  );
}
