import type { HealthRecord } from '@crosspaws/domain/health/health-record';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import type { LiveList } from '../../hooks/core/use-live-list';
import { formatWeight } from '../../lib/health/weight-text';
import { formatCalendarDate } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { LiveFlatList } from '../offline/LiveFlatList';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { ListGroupItem } from '../ui/ListGroupItem';
import { ListRow } from '../ui/ListRow';
import { PhotoViewer } from '../ui/PhotoViewer';
import { AttachmentButton } from './AttachmentButton';
import { RecordKindTile } from './RecordKindTile';

interface RecordRowProps {
  record: Synced<HealthRecord>;
  onOpenImage: (url: string) => void;
}

interface RecordListProps {
  records: LiveList<Synced<HealthRecord>>;
  header: ReactElement;
  emptyState: ReactElement;
}

function RecordRow({ record, onOpenImage }: RecordRowProps) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const { id, dogId, kind, note, weightKg, attachmentUrl } = record;

  function openRecord() {
    // A rejected creation has no document to edit; the outbox offers to retry or discard it.
    if (record.writeStatus === 'failed') navigation.navigate('Outbox');
    else navigation.navigate('HealthRecordEditor', { dogId, recordId: id, kind });
  }

  return (
    <ListRow
      title={weightKg === null ? t(`kind.${kind}`) : formatWeight(weightKg)}
      subtitle={formatCalendarDate(record.date)}
      leading={<RecordKindTile kind={kind} />}
      trailing={
        attachmentUrl !== null && <AttachmentButton url={attachmentUrl} onOpenImage={onOpenImage} />
      }
      onPress={openRecord}
    >
      {note !== '' && (
        <AppText variant="secondary" color="text">
          {note}
        </AppText>
      )}
      <WriteStatusLabel status={record.writeStatus} />
    </ListRow>
  );
}

export function RecordList({ records, header, emptyState }: RecordListProps) {
  const [imageUrl, setImageUrl] = useState<string | null>(null);

  return (
    <>
      <LiveFlatList
        isGrouped
        list={records}
        ListHeaderComponent={header}
        emptyState={emptyState}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={records.items.length}>
            <RecordRow record={item} onOpenImage={setImageUrl} />
          </ListGroupItem>
        )}
      />
      {imageUrl !== null && (
        <PhotoViewer urls={[imageUrl]} initialIndex={0} onClose={() => setImageUrl(null)} />
      )}
    </>
  );
}
