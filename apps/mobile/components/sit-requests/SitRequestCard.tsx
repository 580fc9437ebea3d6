import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TagRow } from '../ui/TagRow';
import { SitSummary } from './SitSummary';

interface SitRequestCardProps {
  request: SitRequest;
  /** Tags, shown under the note. */
  children?: ReactNode;
}

export function SitRequestCard({ request, children }: SitRequestCardProps) {
  const navigation = useAppNavigation();

  return (
    <Card onPress={() => navigation.navigate('SitRequest', { requestId: request.id })}>
      <SitSummary request={request} />
      {request.note ? (
        <AppText variant="secondary" numberOfLines={2}>
          {request.note}
        </AppText>
      ) : null}
      {children ? <TagRow>{children}</TagRow> : null}
    </Card>
  );
}
