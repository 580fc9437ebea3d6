import type { CareCard } from '@crosspaws/domain/care/care-card';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { AppText } from '../../components/ui/AppText';
import { useCareCardEditorViewModel } from '../../hooks/care/use-care-card-editor-view-model';
import { useEditableCareCard } from '../../hooks/care/use-care-data';
import { useSession } from '../../hooks/core/use-session';
import { useDogById } from '../../hooks/dogs/use-dogs';
import type { ScreenProps } from '../../navigation/route-params';

interface CareCardEditorProps {
  card: CareCard;
  dogName: string;
}

function CareCardEditor({ card, dogName }: CareCardEditorProps) {
  const { t } = useTranslation('care');
  const { control, submitForm } = useCareCardEditorViewModel(card, dogName);

  return (
    <FormScreen title={t('card.title')} control={control} onSubmit={submitForm}>
      <AppText variant="secondary">{t('cardEditor.introduction', { name: dogName })}</AppText>
      <TextField
        control={control}
        name="food"
        label={t('card.food')}
        placeholder={t('cardEditor.foodPlaceholder')}
        multiline
      />
      <TextField control={control} name="vetName" label={t('card.vet')} autoCapitalize="words" />
      <TextField
        control={control}
        name="vetPhone"
        label={t('cardEditor.vetPhone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="emergencyName"
        label={t('card.emergency')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="emergencyPhone"
        label={t('cardEditor.emergencyPhone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="microchip"
        label={t('card.microchip')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="notes"
        label={t('card.notes')}
        placeholder={t('cardEditor.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

export function CareCardEditorScreen({ route }: ScreenProps<'CareCardEditor'>) {
  const { t } = useTranslation('care');
  const { dogId } = route.params;
  const liveDog = useDogById(dogId);
  const liveCard = useEditableCareCard({ id: dogId, ownerId: useSession().uid });

  return (
    <EditorLoader title={t('card.title')} source={liveDog}>
      {(dog) => (
        <EditorLoader title={t('card.title')} source={liveCard}>
          {(card) => <CareCardEditor card={card} dogName={dog.name} />}
        </EditorLoader>
      )}
    </EditorLoader>
  );
}
