import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';
import { colors, radii, spacing } from '@/theme';

import { Button } from '../button';
import { FieldFrame } from './field-frame';
import { FormSheet } from './form-sheet';
import { inputStyles } from './input';
import { useField } from './use-field';

interface SignatureSheetProps {
  signerName: string;
  /** What the signature confirms. */
  statement: string;
  onSubmit: (signature: LocalFile) => unknown;
  onClose: () => void;
}

function SignaturePadField({ form }: { form: UseFormReturn<{ dataUrl: string }> }): ReactNode {
  const { t } = useTranslation();
  const { SignaturePad } = useDeviceServices();
  const { onChange, isInvalid, frameProps } = useField({ form, name: 'dataUrl', label: t('signatures.instruction') });
  // A new key mounts an empty pad.
  const [padKey, setPadKey] = useState(0);

  function clearPad(): void {
    setPadKey(padKey + 1);
    onChange('');
  }

  return (
    <>
      <FieldFrame {...frameProps}>
        <View style={[styles.pad, isInvalid && inputStyles.invalid]}>
          <SignaturePad key={padKey} onChange={onChange} />
          <View style={styles.baseline} />
        </View>
      </FieldFrame>
      <Button variant="tonal" icon={Eraser} label={t('signatures.clear')} onPress={clearPad} />
    </>
  );
}

export function SignatureSheet({ signerName, statement, onSubmit, onClose }: SignatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cachedFiles } = useDeviceServices();
  const form = useForm({ defaultValues: { dataUrl: '' } });
  return (
    <FormSheet
      form={form}
      title={signerName}
      subtitle={statement}
      submitLabel={t('signatures.save')}
      onSubmit={({ dataUrl }) => onSubmit({ uri: cachedFiles.saveDataUrl(dataUrl), mimeType: 'image/png' })}
      onClose={onClose}
    >
      <SignaturePadField form={form} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  pad: { height: 190, overflow: 'hidden', borderRadius: radii.medium, borderWidth: 1, borderColor: colors.inputBorder },
  baseline: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    bottom: 44,
    height: 1,
    backgroundColor: colors.inputBorder,
    pointerEvents: 'none',
  },
});
