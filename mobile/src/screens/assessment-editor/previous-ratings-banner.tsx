import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment, RatingChange } from '@/api/types';
import { Banner } from '@/components/banner';
import { requestConfirmation } from '@/store/confirmation';

/** Returns the child's earlier ratings of the skills that are still unrated. */
export function listCopyableRatings({ areas, previousRatings }: Assessment): RatingChange[] {
  const unratedIds = new Set(areas.flatMap(({ skills }) => skills.filter(({ rating }) => !rating).map(({ id }) => id)));
  return previousRatings.filter(({ skillId }) => unratedIds.has(skillId));
}

export function PreviousRatingsBanner({ ratingCount, onCopy }: { ratingCount: number; onCopy: () => void }): ReactNode {
  const { t } = useTranslation();

  function confirmCopy(): void {
    requestConfirmation({
      title: t('assessments.startFromLastTerm'),
      message: t('assessments.copyRatingsMessage'),
      confirmLabel: t('assessments.copyRatings'),
      onConfirm: onCopy,
    });
  }

  if (ratingCount === 0) return null;
  return (
    <Banner
      tone="accent"
      icon={RotateCcw}
      message={t('assessments.previouslyRated', { count: ratingCount })}
      action={{ label: t('assessments.startFromLastTerm'), onPress: confirmCopy }}
    />
  );
}
