import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassRatio, RatioStaffMember } from '@/api/types';
import { Avatar } from '@/components/avatar';
import type { Option } from '@/components/option';
import { OptionSheet } from '@/components/option-sheet';
import { Row } from '@/components/row';
import { useAssignClassForToday } from '@/hooks/use-ratios';
import { useCanManageStaff } from '@/hooks/use-staff';
import { joinDetails } from '@/lib/text';
import { showErrorToast } from '@/store/toast';
import { colors } from '@/theme';

import { AGE_BAND_APPEARANCES } from '../classes/age-bands';

export function RatioStaffRow({ member, ratios }: { member: RatioStaffMember; ratios: ClassRatio[] }): ReactNode {
  const { t } = useTranslation();
  const canManageStaff = useCanManageStaff();
  const assignClass = useAssignClassForToday(member.userId);
  const [isMoving, setIsMoving] = useState(false);
  const options: Option<string | null>[] = [
    ...ratios.map(({ classId, className, ageBand, isBreached }) => ({
      ...AGE_BAND_APPEARANCES[ageBand],
      value: classId,
      label: className,
      description: isBreached ? t('ratios.needsStaff') : undefined,
    })),
    { value: null, label: t('ratios.unassigned'), icon: Minus, tone: 'neutral' },
  ];
  return (
    <>
      <Row
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={joinDetails(
          t(member.isClockedIn ? 'ratios.clockedIn' : 'ratios.notClockedIn'),
          member.isMoved && t('ratios.moved'),
        )}
        trailing={canManageStaff && <ArrowRightLeft size={20} color={colors.primary} />}
        isLoading={assignClass.isPending}
        onPress={canManageStaff ? () => setIsMoving(true) : undefined}
      />
      {isMoving && (
        <OptionSheet
          title={t('ratios.moveTitle', { name: member.name })}
          subtitle={t('ratios.moveHint')}
          options={options}
          value={member.classId}
          onChange={(classId) => assignClass.mutate(classId, { onError: showErrorToast })}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
