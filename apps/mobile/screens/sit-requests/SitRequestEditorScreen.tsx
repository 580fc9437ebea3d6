import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { AudienceField } from '../../components/circles/AudienceField';
import { DogChoiceField } from '../../components/dogs/DogChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useSitRequestEditorViewModel } from '../../hooks/sit-requests/use-sit-request-editor-view-model';
import type { ScreenProps } from '../../navigation/route-params';

interface SitRequestEditorProps {
  dogs: Dog[];
  circleId: string | null;
}

function SitRequestEditor({ dogs, circleId }: SitRequestEditorProps) {
  const { t } = useTranslation('sit-requests');
  const { control, submitForm, today, fromDate } = useSitRequestEditorViewModel(dogs, circleId);

  return (
    <FormScreen
      title={t('ask')}
      submitLabel={t('editor.publish')}
      control={control}
      onSubmit={submitForm}
    >
      <DogChoiceField control={control} name="dogId" label={t('editor.dog')} dogs={dogs} />
      <DateField
        control={control}
        name="fromDate"
        label={t('editor.fromDate')}
        minimumDate={today}
      />
      <DateField
        control={control}
        name="toDate"
        label={t('editor.toDate')}
        minimumDate={fromDate}
      />
      <AudienceField control={control} name="circleId" />
      <TextField
        control={control}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        hint={t('editor.noteHint')}
        multiline
      />
    </FormScreen>
  );
}

export function SitRequestEditorScreen({ route, navigation }: ScreenProps<'SitRequestEditor'>) {
  const { t } = useTranslation('sit-requests');
  const dogs = useMyDogs();

  if (dogs.status !== 'ready') return <LoadStateScreen title={t('ask')} state={dogs} />;
  if (dogs.items.length > 0) {
    return <SitRequestEditor dogs={dogs.items} circleId={route.params.circleId ?? null} />;
  }
  return (
    <Screen title={t('ask')}>
      <ScrollContent>
        <StateMessage
          icon="dog"
          tone="purple"
          title={t('editor.noDogTitle')}
          message={t('editor.noDogMessage')}
          action={{
            label: t('editor.addDog'),
            onPress: () => navigation.navigate('DogEditor', {}),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
