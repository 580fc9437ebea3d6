import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup } from '../form/ChipGroup';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { DogChoiceChip } from './DogChoiceChip';

interface DogChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  string | null | undefined,
  TOutput
> {
  dogs: readonly DogSummary[];
}

/** Edits one dog id. */
export function DogChoiceField<TValues extends FieldValues, TOutput>({
  dogs,
  label,
  hint,
  ...controllerProps
}: DogChoiceFieldProps<TValues, TOutput>) {
  const { field, fieldState } = useController(controllerProps);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup role="radiogroup" label={label}>
        {dogs.map((dog) => (
          <DogChoiceChip
            key={dog.id}
            dog={dog}
            role="radio"
            isSelected={dog.id === field.value}
            onPress={() => field.onChange(dog.id)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
