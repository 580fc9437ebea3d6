import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type MenuItem } from './ActionSheet';
import { IconButton } from './IconButton';

const ICON_COLORS = { floating: 'accent', secondary: 'text', plain: 'secondaryText' } as const;

interface OverflowMenuProps {
  /** Defaults to "More options". */
  label?: string;
  items: readonly MenuItem[];
  /** `floating` suits a header, `secondary` a row of buttons, and `plain` a card or a list row. */
  variant?: keyof typeof ICON_COLORS;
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
        color={ICON_COLORS[variant]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
