import Baby from 'lucide-react-native/icons/baby';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChild } from '@/api/types';
import { Chips } from '@/components/chips';
import { BellButton, Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import type { SkeletonShape } from '@/components/states/skeleton';
import { useAccount } from '@/hooks/use-account';
import { useFamilyHome } from '@/hooks/use-home';
import { selectChild, useSelectedChildStore } from '@/store/selected-child';

interface FamilyScreenProps {
  header: ReactNode;
  /** Rendered below the choice of child. */
  tabs?: ReactNode;
  skeleton: SkeletonShape;
  children: (child: FamilyChild) => ReactNode;
}

/** A tab of the parent portal, about the selected child. A staff member's header leads back to the staff tabs. */
export function FamilyScreen({ header, tabs, skeleton, children: renderChild }: FamilyScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useFamilyHome();
  const isParent = useAccount().data?.role === 'parent';
  const selectedId = useSelectedChildStore((state) => state.childId);
  const ownChildren = query.data?.children ?? [];
  const child = ownChildren.find(({ id }) => id === selectedId) ?? ownChildren[0];
  const noChildren = (
    <ScrollBody onRefresh={query.refetch}>
      <MessageState icon={Baby} title={t('family.noChildrenTitle')} message={t('family.noChildrenMessage')} />
    </ScrollBody>
  );
  return (
    <Screen
      header={
        <>
          {isParent ? header : <Header title={t('family.portal')} action={<BellButton />} />}
          {ownChildren.length > 1 && (
            <Chips
              options={ownChildren.map(({ id, firstName }) => ({ value: id, label: firstName }))}
              value={child?.id}
              onChange={selectChild}
            />
          )}
          {child && tabs}
        </>
      }
    >
      <QueryContent key={child?.id} query={query} skeleton={skeleton}>
        {() => (child ? renderChild(child) : noChildren)}
      </QueryContent>
    </Screen>
  );
}
