import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { AudienceField } from '../../components/circles/AudienceField';
import { DogMultiChoiceField } from '../../components/dogs/DogMultiChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useSitRequestEditorViewModel } from '../../hooks/sit-requests/use-sit-request-editor-view-model';
import { useSitRequest } from '../../hooks/sit-requests/use-sit-requests';
import type { ScreenProps } from '../../navigation/route-params';

interface SitRequestEditorProps {
  dogs: Dog[];
  request: SitRequest | null;
  circleId: string | null;
}

interface SavedRequestEditorProps {
  dogs: Dog[];
  requestId: string;
}

function SitRequestEditor({ dogs, request, circleId }: SitRequestEditorProps) {
  const { t } = useTranslation('sit-requests');
  const { control, submitForm, today, fromDate } = useSitRequestEditorViewModel(
    dogs,
    request,
    circleId,
  );

  return (
    <FormScreen
      title={t(request ? 'editor.editTitle' : 'ask')}
      submitLabel={request ? undefined : t('editor.publish')}
      control={control}
      onSubmit={submitForm}
    >
      <DogMultiChoiceField control={control} name="dogIds" label={t('editor.dogs')} dogs={dogs} />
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
        hint={request?.status === 'matched' ? t('editor.datesHint') : undefined}
        minimumDate={fromDate}
      />
      {!request && <AudienceField control={control} name="circleId" />}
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

function SavedRequestEditor({ dogs, requestId }: SavedRequestEditorProps) {
  const { t } = useTranslation('sit-requests');
  const liveRequest = useSitRequest(requestId);

  return (
    <EditorLoader title={t('editor.editTitle')} source={liveRequest}>
      {(request) => <SitRequestEditor dogs={dogs} request={request} circleId={request.circleId} />}
    </EditorLoader>
  );
}

export function SitRequestEditorScreen({ route, navigation }: ScreenProps<'SitRequestEditor'>) {
  const { t } = useTranslation('sit-requests');
  const { requestId, circleId = null } = route.params;
  const dogs = useMyDogs();

  if (dogs.status !== 'ready') return <LoadStateScreen title={t('ask')} state={dogs} />;
  if (requestId) return <SavedRequestEditor dogs={dogs.items} requestId={requestId} />;
  if (dogs.items.length > 0) {
    return <SitRequestEditor dogs={dogs.items} request={null} circleId={circleId} />;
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
