import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCircle, useJoinedCircleIds } from '../../hooks/circles/use-circles';
import { ChipGroup } from '../form/ChipGroup';
import type { FieldProps } from '../form/field-props';
import { FieldFrame } from '../form/FieldFrame';
import { ChoiceChip } from '../ui/ChoiceChip';

interface CircleChipProps {
  circleId: string;
  isSelected: boolean;
  onPress: () => void;
}

type AudienceFieldProps<TValues extends FieldValues, TOutput> = Omit<
  FieldProps<TValues, string | null, TOutput>,
  'label' | 'hint'
>;

function CircleChip({ circleId, ...chipProps }: CircleChipProps) {
  const circle = useCircle(circleId).document;
  return circle && <ChoiceChip {...chipProps} icon="account-group" label={circle.name} />;
}

/** Edits a `circleId`, where null is the neighbourhood. */
export function AudienceField<TValues extends FieldValues, TOutput>({
  control,
  name,
}: AudienceFieldProps<TValues, TOutput>) {
  const { t } = useTranslation('circles');
  const { field, fieldState } = useController({ control, name });
  const circleIds = useJoinedCircleIds();
  const isNeighbourhood = field.value === null;

  return (
    <FieldFrame
      label={t('audience.label')}
      hint={t(isNeighbourhood ? 'audience.neighbourhoodHint' : 'audience.circleHint')}
      error={fieldState.error?.message}
    >
      <ChipGroup role="radiogroup" label={t('audience.label')}>
        <ChoiceChip
          icon="map-marker-radius"
          label={t('audience.neighbourhood')}
          isSelected={isNeighbourhood}
          onPress={() => field.onChange(null)}
        />
        {circleIds.map((circleId) => (
          <CircleChip
            key={circleId}
            circleId={circleId}
            isSelected={circleId === field.value}
            onPress={() => field.onChange(circleId)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
