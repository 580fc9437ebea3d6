import type { Dog } from '@crosspaws/domain/dogs/dog';
import { partitionDoses } from '@crosspaws/domain/health/dose-status';
import type { Vaccination } from '@crosspaws/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { getDueBadge } from '../../lib/health/due-badge';
import { buildVaccinationCardHtml } from '../../lib/health/vaccination-card-html';
import type { Synced } from '../../lib/offline/pending-changes';
import { useAccount } from '../account/use-account';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useServices } from '../core/use-services';
import { useVaccinations } from './use-health-data';

function toSectionRows(
  section: 'current' | 'superseded',
  doses: Synced<Vaccination>[],
  now: number,
) {
  return doses.map((dose, index) => ({
    id: dose.id,
    dose,
    badge: section === 'current' ? getDueBadge(dose.dueAt, now) : null,
    section,
    index,
    count: doses.length,
  }));
}

export function useVaccinationCardViewModel(dog: Dog) {
  const { t } = useTranslation('health');
  const { shareSheet } = useServices();
  const { profile } = useAccount();
  const navigation = useAppNavigation();
  const now = useNow();
  const { runAction, isRunning } = useAction();
  const doses = useVaccinations(dog.id);
  const { currentDoses, supersededDoses } = partitionDoses(doses.items);
  const items = [
    ...toSectionRows('current', currentDoses, now),
    ...toSectionRows('superseded', supersededDoses, now),
  ];

  function shareCard() {
    const card = { dog, ownerName: profile.displayName, doses: doses.items };
    const fileName = t('card.fileName', { name: dog.name });
    return runAction(() => shareSheet.sharePdf(fileName, buildVaccinationCardHtml(card, now)));
  }

  function openEditor(vaccinationId?: string) {
    navigation.navigate('VaccinationEditor', { dogId: dog.id, vaccinationId });
  }

  return { rows: { ...doses, items }, openEditor, shareCard, isSharing: isRunning };
}
