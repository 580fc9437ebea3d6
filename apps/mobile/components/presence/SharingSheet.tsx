import type { Dog } from '@crosspaws/domain/dogs/dog';
import { sharingChoiceSchema, type SharingChoice } from '@crosspaws/domain/presence/sharing';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/core/use-session';
import { useZodForm } from '../../hooks/core/use-zod-form';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useWalkDogs } from '../../hooks/walking/use-walk-dogs';
import { shareLocation } from '../../lib/presence/sharing';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { DogMultiChoiceField } from '../dogs/DogMultiChoiceField';
import { ChoiceField } from '../form/ChoiceField';
import { FormError } from '../form/FormError';
import { LoadStateView } from '../offline/LoadStateView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ModalSheet } from '../ui/ModalSheet';
import { Notice } from '../ui/Notice';
import { FirstDogRow } from './FirstDogRow';

const formSchema = sharingChoiceSchema.extend({ dogIds: sharingChoiceSchema.shape.dogIds.min(1) });

interface SharingSheetProps {
  onClose: () => void;
}

function SharingForm({ dogs, onClose }: SharingSheetProps & { dogs: Dog[] }) {
  const { t } = useTranslation(['presence', 'common']);
  const session = useSession();
  const { period, choice } = useSharingStore();
  const isWalking = useActiveWalkStore((state) => state.walk !== null);
  const previousChoice = period ?? choice;
  const walkDogs = useWalkDogs();

  async function applyChoice(nextChoice: SharingChoice) {
    await shareLocation(session, nextChoice);
    onClose();
  }

  const { control, submitForm } = useZodForm({
    schema: formSchema,
    defaultValues: {
      dogIds: walkDogs.map(({ id }) => id),
      visibility: previousChoice.visibility,
    },
    onSubmit: applyChoice,
  });
  const visibility = useWatch({ control, name: 'visibility' });
  const { isSubmitting } = useFormState({ control });
  const privacyMessage = t('sheet.privacyMessage');

  return (
    <>
      <DogMultiChoiceField control={control} name="dogIds" label={t('sheet.dogs')} dogs={dogs} />
      <ChoiceField
        control={control}
        name="visibility"
        variant="segmented"
        label={t('sheet.audience')}
        hint={t(`sheet.${visibility}Hint`)}
        options={formSchema.shape.visibility.options.map((value) => ({
          value,
          label: t(`sheet.${value}`),
        }))}
      />
      <Notice
        tone="blue"
        icon="shield-lock"
        title={t('sheet.privacyTitle')}
        message={isWalking ? privacyMessage : `${privacyMessage} ${t('sheet.walkHint')}`}
      />
      <FormError control={control} />
      <Button
        label={period ? t('common:actions.save') : t('sheet.start')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

export function SharingSheet({ onClose }: SharingSheetProps) {
  const { t } = useTranslation('presence');
  const myDogs = useMyDogs();

  function renderContent() {
    if (myDogs.status !== 'ready') return <LoadStateView state={myDogs} />;
    if (myDogs.items.length === 0) return <FirstDogRow />;
    return <SharingForm dogs={myDogs.items} onClose={onClose} />;
  }

  return (
    <ModalSheet onClose={onClose}>
      <AppText variant="title" role="heading">
        {t('sheet.title')}
      </AppText>
      {renderContent()}
    </ModalSheet>
  );
}
