import type { DogDetails } from '@crosspaws/domain/dogs/dog';
import { temperamentSchema } from '@crosspaws/domain/dogs/temperament';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { DateField } from '../form/DateField';
import { MultiChoiceField } from '../form/MultiChoiceField';
import { TextField } from '../form/TextField';
import { PhotoField } from '../media/PhotoField';
import { DogSexField } from './DogSexField';
import { DogSizeField } from './DogSizeField';
import { TEMPERAMENT_TONES } from './TemperamentTag';

interface DogFieldsProps {
  control: Control<DogDetails>;
}

export function DogFields({ control }: DogFieldsProps) {
  const { t } = useTranslation('dogs');
  const today = toCalendarDate(useNow());
  const temperamentOptions = temperamentSchema.options.map((value) => ({
    value,
    label: t(`temperament.${value}`),
    tone: TEMPERAMENT_TONES[value],
  }));

  return (
    <>
      <PhotoField
        control={control}
        name="photoUrl"
        label={t('fields.photo')}
        shape="circle"
        placeholderIcon="dog"
      />
      <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <TextField control={control} name="breed" label={t('fields.breed')} autoCapitalize="words" />
      <DateField
        control={control}
        name="birthDate"
        label={t('fields.birthDate')}
        maximumDate={today}
        isClearable
      />
      <DogSizeField control={control} name="size" />
      <DogSexField control={control} name="sex" />
      <MultiChoiceField
        control={control}
        name="temperament"
        label={t('fields.temperament')}
        hint={t('fields.temperamentHint')}
        options={temperamentOptions}
      />
      <TextField control={control} name="bio" label={t('fields.bio')} multiline />
    </>
  );
}
