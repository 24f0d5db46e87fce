import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { ApiError } from '@/services/api/ApiError';

import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

const failures = {
  offline: { icon: 'cloud-offline-outline', tone: 'gray' },
  network: { icon: 'cloud-offline-outline', tone: 'red' },
  timeout: { icon: 'hourglass-outline', tone: 'amber' },
  forbidden: { icon: 'lock-closed-outline', tone: 'gray' },
  notFound: { icon: 'help-circle-outline', tone: 'gray' },
  unexpected: { icon: 'alert-circle-outline', tone: 'red' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type Failure = keyof typeof failures;

function classifyError(error: ApiError): Failure {
  if (error.kind === 'timeout') return 'timeout';
  if (error.kind === 'unreachable') return 'network';
  if (error.status === 403) return 'forbidden';
  if (error.status === 404) return 'notFound';
  return 'unexpected';
}

export function FailureState({ failure, children }: { failure: Failure; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...failures[failure]}
      title={t(`common.states.${failure}.title`)}
      message={t(`common.states.${failure}.message`)}
    >
      {children}
    </EmptyState>
  );
}

type QueryStatus<Data> = Pick<
  UseQueryResult,
  'error' | 'isPaused' | 'isPlaceholderData' | 'isRefetchError'
> & {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
};

interface QueryStateProps<Data> {
  query: QueryStatus<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the query has data, and its loading or failure state until then. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isPaused, isPlaceholderData, isRefetchError } = query;
  const failure = error && classifyError(error);
  const retry = { label: t('common.actions.retry'), onPress: () => void query.refetch() };

  // Checked before `data`, so that cached data is withdrawn together with the access to it.
  if (failure === 'forbidden' || failure === 'notFound') return <FailureState failure={failure} />;
  // Placeholder data answers a previous search or filter.
  if (isPaused && (data === undefined || isPlaceholderData))
    return <FailureState failure="offline" />;
  if (data !== undefined) {
    return (
      <>
        {isRefetchError && !isPaused && (
          <Banner tone="warning" message={t('common.states.refreshFailed')} action={retry} />
        )}
        {children(data)}
      </>
    );
  }
  if (failure) {
    return (
      <FailureState failure={failure}>
        <Button icon="refresh" {...retry} />
      </FailureState>
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
