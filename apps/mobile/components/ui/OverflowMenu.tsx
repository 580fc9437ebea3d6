import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type MenuItem } from './ActionSheet';
import { IconButton } from './IconButton';

interface OverflowMenuProps {
  /** Defaults to "More options". */
  label?: string;
  items: readonly MenuItem[];
  /** `floating` suits a header; `plain` suits a card or a row. */
  variant?: 'floating' | 'plain';
}

export function OverflowMenu({ label, items, variant = 'floating' }: OverflowMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t('actions.more')}
        variant={variant}
        color={variant === 'plain' ? 'secondaryText' : 'accent'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
