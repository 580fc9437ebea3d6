import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../hooks/media/use-photo-picker';
import { ActionSheet, type MenuItem } from '../ui/ActionSheet';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (source: PhotoSource) => void;
  onRemove?: () => void;
}

export function PhotoSourceSheet({
  isVisible,
  onClose,
  onSelect,
  onRemove,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation('media');
  if (!isVisible) return null;

  const items: MenuItem[] = [
    { label: t('takePhoto'), icon: 'camera', onPress: () => onSelect('camera') },
    { label: t('chooseFromLibrary'), icon: 'image-multiple', onPress: () => onSelect('library') },
  ];
  if (onRemove) {
    items.push({
      label: t('removePhoto'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onRemove,
    });
  }
  return <ActionSheet items={items} onClose={onClose} />;
}
