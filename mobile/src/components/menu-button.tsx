import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from './card';
import { IconButton } from './icon-button';
import { Row, type RowProps } from './row';
import { Sheet } from './sheet';

type MenuItem = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & { onPress: () => void };

/** A header button that opens a sheet of actions. Items that are `false` are left out. */
export function MenuButton({ title, items }: { title: string; items: (MenuItem | false)[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shownItems = items.filter((item) => item !== false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  if (shownItems.length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <DividedRows>
            {shownItems.map((item) => (
              <Row key={item.title} {...item} onPress={() => selectItem(item)} />
            ))}
          </DividedRows>
        </Sheet>
      )}
    </>
  );
}
