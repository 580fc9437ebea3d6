import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReportFormValues } from '../../lib/lost-dogs/report-form';
import { DogSexField } from '../dogs/DogSexField';
import { DogSizeField } from '../dogs/DogSizeField';
import { TextField } from '../form/TextField';
import { PhotoField } from '../media/PhotoField';

interface NewDogFieldsProps {
  control: Control<ReportFormValues>;
}

/** The required fields of a dog's profile, plus its photo. */
export function NewDogFields({ control }: NewDogFieldsProps) {
  const { t } = useTranslation('dogs');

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
      <DogSizeField control={control} name="newDog.size" />
      <DogSexField control={control} name="newDog.sex" />
    </>
  );
}
