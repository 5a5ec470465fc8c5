import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from './form/input';
import { IconButton } from './icon-button';

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        value !== '' && (
          <IconButton
            variant="plain"
            tone="neutral"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      onChangeText={onChange}
    />
  );
}
