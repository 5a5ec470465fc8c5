import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AbsenceReason, AttendanceStatus, RegisterItem } from '@/api/types';
import { Banner } from '@/components/banner';
import { ChoiceField } from '@/components/form/choice-fields';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormSheet } from '@/components/form/form-sheet';
import type { Option } from '@/components/option';
import { Sheet } from '@/components/sheet';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { markChildren, type RegisterReference } from '@/hooks/use-register';
import { formatFullName } from '@/lib/names';

import {
  ATTENDANCE_APPEARANCES,
  ATTENDANCE_STATUSES,
  createReasonOptions,
  describeAttendance,
} from '../attendance/attendance-status';
import { describePickup } from '../pickups/pickup-text';

export interface MarkDraft {
  item: RegisterItem;
  status: AttendanceStatus;
}

interface MarkSheetProps extends MarkDraft {
  register: RegisterReference;
  isReadOnly: boolean;
  onClose: () => void;
}

interface MarkFormValues {
  status: AttendanceStatus;
  time: string;
  reason: AbsenceReason | null;
}

/** Shows the allergies and the parent's note, and edits the time or reason of a mark. */
export function MarkSheet({ register, item, status: defaultStatus, isReadOnly, onClose }: MarkSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<MarkFormValues>({
    defaultValues: { status: defaultStatus, time: item.time ?? '', reason: item.reason },
  });
  const selectedStatus = useWatch({ control: form.control, name: 'status' });
  const sheetProps = { title: formatFullName(item), subtitle: describeAttendance(t, item), onClose };
  const statusOptions = ATTENDANCE_STATUSES.map((value) => ({
    value,
    tone: ATTENDANCE_APPEARANCES[value].tone,
    label: t(`attendance.statuses.${value}`),
  }));
  const reasonOptions: Option<AbsenceReason | null>[] = [
    ...createReasonOptions(t),
    { value: null, label: t('attendance.noReason') },
  ];
  const notices = (
    <>
      {item.allergies && (
        <Banner tone="error" icon={TriangleAlert} title={t('children.allergies')} message={item.allergies} />
      )}
      {item.note && (
        <Banner tone="primary" icon={MessageSquareText} title={t('register.parentNote')} message={item.note} />
      )}
      {item.pickup && <Banner tone="accent" icon={DoorOpen} message={describePickup(t, item.pickup)} />}
      <ReadOnlyPlanBanner />
    </>
  );

  function saveMark({ status, time, reason }: MarkFormValues): Promise<void> {
    return markChildren(register, [item], status === 'absent' ? { status, reason } : { status, time: time || null });
  }

  if (isReadOnly) return <Sheet {...sheetProps}>{notices}</Sheet>;
  const submitLabel = item.pickup && selectedStatus !== 'absent' ? t('pickups.backAtSchool') : undefined;
  return (
    <FormSheet {...sheetProps} form={form} submitLabel={submitLabel} onSubmit={saveMark}>
      {notices}
      <ChoiceField form={form} name="status" label={t('attendance.title')} options={statusOptions} />
      {selectedStatus === 'absent' ? (
        <ChoiceField form={form} name="reason" label={t('attendance.reason')} options={reasonOptions} isOptional />
      ) : (
        <DateTimeField
          key={selectedStatus}
          form={form}
          name="time"
          mode="time"
          label={t('register.arrivalTime')}
          isOptional={selectedStatus === 'present'}
        />
      )}
    </FormSheet>
  );
}
