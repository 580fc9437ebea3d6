import type { Detour } from '../../lib/walking/route-requests';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../lib/i18n/format';
import { toWalkingMinutes } from '../../lib/walking/guidance-text';
import { Button } from '../ui/Button';

interface DetourButtonProps extends Pick<ComponentProps<typeof Button>, 'size'> {
  detour: Detour;
  onAccept: (detour: Detour) => void;
}

export function DetourButton({ detour, onAccept, size }: DetourButtonProps) {
  const { t } = useTranslation('walking');
  const { avoidedDogs, extraDurationS } = detour;
  const label = t('detour.avoid', {
    count: avoidedDogs.length,
    name: avoidedDogs[0].name,
    duration: formatMinutes(toWalkingMinutes(extraDurationS)),
  });

  return <Button size={size} variant="secondary" label={label} onPress={() => onAccept(detour)} />;
}
