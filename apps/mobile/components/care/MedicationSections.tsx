import type { Medication } from '@crosspaws/domain/care/medication';
import {
  isCourseFinished,
  listTodayDoses,
  listUpcomingDoses,
} from '@crosspaws/domain/care/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import {
  formatTodayDose,
  formatUnscheduledMedication,
  formatUpcomingDose,
} from '../../lib/care/care-text';
import { NotificationPermissionNotice } from '../notifications/NotificationPermissionNotice';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { MedicationRow } from './MedicationRow';

interface SectionProps {
  title: string;
  children: ReactElement[];
}

interface MedicationSectionsProps {
  medications: Medication[];
}

function Section({ title, children }: SectionProps) {
  if (children.length === 0) return null;

  return (
    <>
      <SectionLabel title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}

export function MedicationSections({ medications }: MedicationSectionsProps) {
  const { t } = useTranslation('care');
  const now = useNow();
  const unscheduledMedications = medications.filter(
    (medication) => !medication.schedule || isCourseFinished(medication, now),
  );

  return (
    <>
      {unscheduledMedications.length < medications.length && (
        <NotificationPermissionNotice message={t('reminder.permission')} />
      )}
      <Section title={t('sections.today')}>
        {listTodayDoses(medications, now).map((dose) => (
          <MedicationRow
            key={dose.givenDose?.id ?? `${dose.medication.id}/${dose.date}/${dose.time}`}
            medication={dose.medication}
            subtitle={formatTodayDose(dose, now)}
            dose={dose}
          />
        ))}
      </Section>
      <Section title={t('sections.upcoming')}>
        {listUpcomingDoses(medications, now).map((dose) => (
          <MedicationRow
            key={dose.medication.id}
            medication={dose.medication}
            subtitle={formatUpcomingDose(dose, now)}
          />
        ))}
      </Section>
      <Section title={t('sections.unscheduled')}>
        {unscheduledMedications.map((medication) => (
          <MedicationRow
            key={medication.id}
            medication={medication}
            subtitle={formatUnscheduledMedication(medication, now)}
          />
        ))}
      </Section>
    </>
  );
}
