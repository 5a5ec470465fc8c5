import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rating } from '@/api/types';
import { SegmentedControl } from '@/components/segmented-control';

import { RATING_APPEARANCES } from './ratings';

interface RatingControlProps {
  label: string;
  rating: Rating | null;
  isDisabled?: boolean;
  onChange: (rating: Rating | null) => void;
}

/** Tapping the selected rating clears it. */
export function RatingControl({ label, rating, isDisabled, onChange }: RatingControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={label}
      options={RATING_APPEARANCES.map((option) => ({ ...option, label: t(`assessments.ratings.${option.value}`) }))}
      value={rating}
      isDisabled={isDisabled}
      onChange={(tappedRating) => onChange(tappedRating === rating ? null : tappedRating)}
    />
  );
}
