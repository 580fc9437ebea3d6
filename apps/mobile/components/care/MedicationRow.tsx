import { formatMedication } from '@crosspaws/domain/care/given-doses';
import type { Medication } from '@crosspaws/domain/care/medication';
import type { Dose } from '@crosspaws/domain/care/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoseActions } from '../../hooks/care/use-dose-actions';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSession } from '../../hooks/core/use-session';
import { formatTimeOfDay } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { ActionSheet, type MenuItem } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

/** Chooses only the icon. It holds the words of both languages. */
const LIQUID_PATTERN = /\b(drops?|gotas?|pipettes?|pipetas?)\b|\d ?ml\b/i;

interface MedicationRowProps {
  medication: Synced<Medication>;
  subtitle: string;
  /** One of today's doses. Without it, the row's menu marks an unscheduled dose. */
  dose?: Dose;
}

export function MedicationRow({ medication, subtitle, dose }: MedicationRowProps) {
  const { t } = useTranslation('care');
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const { markGiven, markNotGiven, isRunning } = useDoseActions(medication);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: medicationId, dogId, name, schedule } = medication;
  const description = formatMedication(medication);
  const givenDose = dose?.givenDose;

  const doseItem: MenuItem = givenDose
    ? { icon: 'undo', label: t('dose.markNotGiven'), onPress: () => markNotGiven(givenDose) }
    : { icon: 'check', label: t('dose.markGivenNow'), onPress: () => markGiven(dose) };
  const editItem: MenuItem = {
    icon: 'pencil',
    label: t('medicationEditor.editTitle'),
    onPress: () => navigation.navigate('MedicationEditor', { dogId, medicationId }),
  };

  const givenTag = givenDose && (
    <Tag
      tone="green"
      icon="check"
      label={t('dose.given', { time: formatTimeOfDay(givenDose.givenAt) })}
    />
  );
  const markButton = (dose !== undefined || schedule === null) && (
    <Button
      size="small"
      variant="secondary"
      label={t('dose.markGiven')}
      accessibleLabel={t('dose.markGivenLabel', { name, details: subtitle })}
      isLoading={isRunning}
      onPress={() => markGiven(dose)}
    />
  );

  return (
    <>
      <ListRow
        title={name}
        subtitle={subtitle}
        leading={
          LIQUID_PATTERN.test(description) ? (
            <IconTile icon="eyedropper" tone="blue" />
          ) : (
            <IconTile icon="pill" tone="green" />
          )
        }
        trailing={givenTag ?? markButton}
        onPress={() => setIsMenuOpen(true)}
      >
        <WriteStatusLabel status={medication.writeStatus} />
      </ListRow>
      {isMenuOpen && (
        <ActionSheet
          title={description}
          items={medication.ownerId === uid ? [doseItem, editItem] : [doseItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
