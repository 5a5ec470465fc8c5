import { type ReactNode, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { EmergencyChanges } from '@/api/types';
import { pickChangedValues } from '@/components/form/changed-values';
import { FormSheet } from '@/components/form/form-sheet';
import { useUpdateEmergencyDetails } from '@/hooks/use-emergency';

interface DetailsSheetProps {
  childId: string;
  title: string;
  values: EmergencyChanges;
  onClose: () => void;
  children: (form: UseFormReturn<EmergencyChanges>) => ReactNode;
}

/** Saves the fields that differ from `values` as they were when the sheet opened. */
export function DetailsSheet({ childId, title, values, onClose, children }: DetailsSheetProps): ReactNode {
  const [defaultValues] = useState(values);
  const form = useForm({ defaultValues });
  const updateDetails = useUpdateEmergencyDetails(childId);

  async function saveDetails(enteredValues: EmergencyChanges): Promise<void> {
    const changes = pickChangedValues(enteredValues, defaultValues);
    if (changes) await updateDetails.mutateAsync(changes);
  }

  return (
    <FormSheet form={form} title={title} onSubmit={saveDetails} onClose={onClose}>
      {children(form)}
    </FormSheet>
  );
}
