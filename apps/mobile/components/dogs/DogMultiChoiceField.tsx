import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { xor } from 'es-toolkit/array/xor';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup } from '../form/ChipGroup';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { DogChoiceChip } from './DogChoiceChip';

interface DogMultiChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  readonly string[],
  TOutput
> {
  dogs: readonly DogSummary[];
}

/** Edits a list of dog ids. */
export function DogMultiChoiceField<TValues extends FieldValues, TOutput>({
  dogs,
  label,
  hint,
  ...controllerProps
}: DogMultiChoiceFieldProps<TValues, TOutput>) {
  const { field, fieldState } = useController(controllerProps);
  const selectedIds: readonly string[] = field.value;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup role="group" label={label}>
        {dogs.map((dog) => (
          <DogChoiceChip
            key={dog.id}
            dog={dog}
            role="checkbox"
            isSelected={selectedIds.includes(dog.id)}
            onPress={() => field.onChange(xor(selectedIds, [dog.id]))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
