import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { SitSummary } from '../../components/sit-requests/SitSummary';
import { Card } from '../../components/ui/Card';
import { useSitOfferEditorViewModel } from '../../hooks/sit-requests/use-sit-offer-editor-view-model';
import { useSitRequest } from '../../hooks/sit-requests/use-sit-requests';
import { formatSitDogNames } from '../../lib/sit-requests/sit-text';
import type { ScreenProps } from '../../navigation/route-params';

interface SitOfferEditorProps {
  request: SitRequest;
}

function SitOfferEditor({ request }: SitOfferEditorProps) {
  const { t } = useTranslation(['sit-requests', 'common']);
  const { control, submitForm } = useSitOfferEditorViewModel(request);

  return (
    <FormScreen
      title={t('offer.title')}
      submitLabel={t('common:actions.send')}
      control={control}
      onSubmit={submitForm}
    >
      <Card>
        <SitSummary request={request} />
      </Card>
      <TextField
        control={control}
        name="message"
        label={t('offer.message')}
        placeholder={t('offer.messagePlaceholder')}
        hint={t('offer.messageHint', { dogName: formatSitDogNames(request) })}
        multiline
      />
    </FormScreen>
  );
}

export function SitOfferEditorScreen({ route }: ScreenProps<'SitOfferEditor'>) {
  const { t } = useTranslation('sit-requests');
  const liveRequest = useSitRequest(route.params.requestId);

  return (
    <EditorLoader title={t('offer.title')} source={liveRequest}>
      {(request) => <SitOfferEditor request={request} />}
    </EditorLoader>
  );
}
