import { type CSSProperties, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { DateTimePickerProps } from '@/device/device-services';
import { colors, radii, spacing, typography } from '@/theme';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={selectedValue}
        min={minimumDate}
        max={maximumDate}
        style={inputStyle}
        onChange={(event) => setSelectedValue(event.target.value)}
      />
      <Button label={t('common.done')} isDisabled={!selectedValue} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  fontFamily: typography.header.fontFamily,
  fontSize: typography.header.fontSize,
  color: colors.text,
  padding: spacing.card,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.medium,
};
