import { dogSexSchema, dogSizeSchema } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';

export function useDogOptions() {
  const { t } = useTranslation('dogs');

  return {
    sizeOptions: dogSizeSchema.options.map((value) => ({ value, label: t(`size.${value}`) })),
    sexOptions: dogSexSchema.options.map((value) => ({ value, label: t(`sex.${value}`) })),
  };
}
