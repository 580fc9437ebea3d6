import { useState } from 'react';
import { ActionSheet, type MenuItem } from './ActionSheet';
import { IconButton } from './IconButton';

interface OverflowMenuProps {
  label: string;
  items: readonly MenuItem[];
  /** `floating` suits a header; `plain` suits a card or a row. */
  variant?: 'floating' | 'plain';
}

export function OverflowMenu({ label, items, variant = 'floating' }: OverflowMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant={variant}
        color={variant === 'plain' ? 'secondaryText' : 'accent'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
