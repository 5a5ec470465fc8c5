import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/types';
import { Banner } from '@/components/banner';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { navigateBack } from '@/lib/navigation';
import { appendParagraph, joinDetails } from '@/lib/text';

interface ImportResultScreenProps {
  result: ImportResult;
  /** The sheet that follows the imported one in a workbook. */
  nextSheetName: string | undefined;
  onOpenSheet: (sheetName: string) => void;
}

export function ImportResultScreen({ result, nextSheetName, onOpenSheet }: ImportResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const { childCount, classCount, guardianCount, skippedRowCount } = result;
  const hasGuardians = guardianCount > 0;
  const counts = joinDetails(
    classCount > 0 && t('classLists.classCount', { count: classCount }),
    hasGuardians && t('classLists.guardianCount', { count: guardianCount }),
  );
  const doneAction = { label: t('common.done'), onPress: navigateBack };
  const inviteAction = {
    icon: Send,
    label: t('invites.inviteParents'),
    onPress: () => router.replace('/unsent-invites'),
  };
  return (
    <Screen header={<Header title={t('classLists.title')} />}>
      <ScrollBody>
        {skippedRowCount > 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={t('classLists.skippedRows', { count: skippedRowCount })}
          />
        )}
        {nextSheetName !== undefined && (
          <Banner
            tone="accent"
            icon={Layers}
            message={t('classLists.nextSheet', { sheetName: nextSheetName })}
            action={{ label: t('classLists.openNextSheet'), onPress: () => onOpenSheet(nextSheetName) }}
          />
        )}
        <MessageState
          icon={Check}
          tone="success"
          title={childCount > 0 ? t('classLists.resultTitle', { count: childCount }) : t('classLists.alreadyImported')}
          message={appendParagraph(counts, t(hasGuardians ? 'classLists.notInvitedHint' : 'classLists.resultHint'))}
          action={hasGuardians ? inviteAction : doneAction}
          secondaryAction={hasGuardians ? doneAction : undefined}
        />
      </ScrollBody>
    </Screen>
  );
}
