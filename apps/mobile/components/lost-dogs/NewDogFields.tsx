import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDogOptions } from '../../hooks/dogs/use-dog-options';
import type { ReportFormValues } from '../../lib/lost-dogs/report-form';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { PhotoField } from '../media/PhotoField';

interface NewDogFieldsProps {
  control: Control<ReportFormValues>;
}

/** The least that a dog's profile needs. */
export function NewDogFields({ control }: NewDogFieldsProps) {
  const { t } = useTranslation('dogs');
  const { sizeOptions, sexOptions } = useDogOptions();

  return (
    <>
      <PhotoField
        control={control}
        name="newDog.photoUrl"
        label={t('fields.photo')}
        shape="circle"
        placeholderIcon="dog"
      />
      <TextField
        control={control}
        name="newDog.name"
        label={t('fields.name')}
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="newDog.size"
        label={t('fields.size')}
        options={sizeOptions}
        variant="segmented"
      />
      <ChoiceField
        control={control}
        name="newDog.sex"
        label={t('fields.sex')}
        options={sexOptions}
        variant="segmented"
      />
    </>
  );
}
