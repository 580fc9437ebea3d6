import { PRIVACY_ZONE_RADIUS_M } from '@crosspaws/domain/account/home-area';
import type { Point } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { PointPicker } from '../map/PointPicker';

interface HomeAreaPickerProps {
  initialPoint: Point | null;
  isSaving: boolean;
  onSave: (selectedPoint: Point) => void;
  onBack: () => void;
}

export function HomeAreaPicker({ initialPoint, isSaving, onSave, onBack }: HomeAreaPickerProps) {
  const { t } = useTranslation('onboarding');

  return (
    <PointPicker
      title={t('home.title')}
      message={t('home.message')}
      confirmLabel={t('home.save')}
      icon="home"
      initialPoint={initialPoint}
      radiusM={PRIVACY_ZONE_RADIUS_M}
      isConfirming={isSaving}
      onConfirm={onSave}
      cancelLabel={t('home.back')}
      onCancel={onBack}
    />
  );
}
