import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import {
  vaccinationDetailsSchema,
  type Vaccination,
  type VaccinationDetails,
} from '@crosspaws/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { buildVaccinationDeletion, buildVaccinationSave } from '../../lib/health/health-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useEditorDeletion } from '../core/use-editor-deletion';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useVaccinationEditorViewModel(dogId: string, dose: Vaccination | null) {
  const { t } = useTranslation('health');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const today = toCalendarDate(useNow());

  async function saveDose(details: VaccinationDetails) {
    await outbox.submitWrite(buildVaccinationSave({ id: dogId, ownerId: uid }, dose, details));
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: vaccinationDetailsSchema,
    defaultValues: dose ?? { vaccine: '', givenAt: today, dueAt: null },
    onSubmit: saveDose,
  });
  const { confirmDeletion, isDeleting } = useEditorDeletion(form.reset, navigation.goBack);

  function deleteDose(deletedDose: Vaccination) {
    const title = t('vaccinationEditor.deleteTitle', { vaccine: deletedDose.vaccine });
    return confirmDeletion(buildVaccinationDeletion(deletedDose), title, t('deleteMessage'));
  }

  return { control, today, submitForm, deleteDose, isDeleting };
}
