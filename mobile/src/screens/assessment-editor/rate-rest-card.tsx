import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rating } from '@/api/types';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Text } from '@/components/text';

import { RatingControl } from './rating-control';

interface RateRestCardProps<Item> {
  /** The skills of one area, or one skill of each child. */
  items: Item[];
  onRate: (items: Item[], rating: Rating | null) => void;
}

/** Gives every unrated item one rating. Undo clears those that still have it. */
export function RateRestCard<Item extends { id: string; rating: Rating | null }>({
  items,
  onRate,
}: RateRestCardProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [lastChange, setLastChange] = useState<{ ids: string[]; rating: Rating | null }>();
  const unratedItems = items.filter((item) => item.rating === null);
  const undoableItems = items.filter(({ id, rating }) => lastChange?.ids.includes(id) && rating === lastChange.rating);
  const title = t('assessments.rateRest', { count: unratedItems.length });

  function rateRest(rating: Rating | null): void {
    setLastChange({ ids: unratedItems.map((item) => item.id), rating });
    onRate(unratedItems, rating);
  }

  function undoChange(): void {
    setLastChange(undefined);
    onRate(undoableItems, null);
  }

  if (unratedItems.length > 0) {
    return (
      <Card>
        <Text variant="rowTitle">{title}</Text>
        <RatingControl label={title} rating={null} onChange={rateRest} />
      </Card>
    );
  }
  if (undoableItems.length === 0) return null;
  return (
    <Banner
      tone="success"
      icon={CheckCheck}
      message={t('assessments.ratedTogether', { ratedCount: undoableItems.length })}
      action={{ label: t('assessments.undo'), onPress: undoChange }}
    />
  );
}
