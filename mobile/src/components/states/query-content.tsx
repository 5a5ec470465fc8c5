import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenQuery } from '@/hooks/types';
import { describeError } from '@/i18n/describe-error';

import { Banner } from '../banner';
import { Header } from '../screen/header';
import { Screen } from '../screen/screen';
import { ScrollBody } from '../screen/scroll-body';
import { ErrorState } from './error-state';
import { Skeleton, type SkeletonShape } from './skeleton';

interface QueryContentProps<Data> {
  query: ScreenQuery<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** A screen's body: the data if there is any, cached or fresh; otherwise the error or a skeleton. */
export function QueryContent<Data>({ query, skeleton = 'list', children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollBody>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton shape={skeleton} />}
    </ScrollBody>
  );
}

/** Like `QueryContent`, for `children` that render their own `Screen`, such as a form. */
export function QueryScreen<Data>({ title, ...props }: QueryContentProps<Data> & { title?: string }): ReactNode {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryContent {...props} />
    </Screen>
  );
}

/** Like `QueryContent`, for one section of a screen or sheet. */
export function QuerySection<Data>({ query, skeleton = 'section', children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton shape={skeleton} />;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={describeError(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
