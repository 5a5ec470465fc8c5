import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import { describeError } from '@/i18n/describe-error';

import { MessageState } from './message-state';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={hasErrorCode(error, 'NETWORK_ERROR') ? WifiOff : TriangleAlert}
      tone="warning"
      title={t('errors.loadTitle')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: () => void onRetry() }}
    />
  );
}
