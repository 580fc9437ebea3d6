import { useTranslation } from 'react-i18next';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { HelperRequestPage } from '../../components/sit-requests/HelperRequestPage';
import { OwnerRequestPage } from '../../components/sit-requests/OwnerRequestPage';
import { useSession } from '../../hooks/core/use-session';
import { useSitRequest } from '../../hooks/sit-requests/use-sit-requests';
import type { ScreenProps } from '../../navigation/route-params';

export function SitRequestScreen({ route }: ScreenProps<'SitRequest'>) {
  const { t } = useTranslation('sit-requests');
  const { uid } = useSession();
  const liveRequest = useSitRequest(route.params.requestId);
  const request = liveRequest.document;

  if (!request) return <LoadStateScreen title={t('request.title')} state={liveRequest} />;
  if (request.ownerId === uid) return <OwnerRequestPage request={request} />;
  return <HelperRequestPage request={request} />;
}
