import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

interface SearchStepsProps {
  dog: LostReport['dog'];
  isFirstHour: boolean;
  onSearch: () => void;
}

export function SearchSteps({ dog, isFirstHour, onSearch }: SearchStepsProps) {
  const { t } = useTranslation('lost-dogs');

  return (
    <>
      <SectionLabel title={t(isFirstHour ? 'steps.firstHour' : 'steps.later')} />
      <ListGroup>
        <ListRow
          title={t(`steps.search.${dog.sex ?? 'unknown'}`)}
          subtitle={t('steps.searchHint')}
          leading={<IconTile icon="map-marker-radius" tone="blue" />}
          onPress={onSearch}
        />
        <ListRow
          title={t('steps.call')}
          subtitle={t('steps.callHint')}
          leading={<IconTile icon="phone" tone="purple" />}
        />
        <ListRow
          title={t('steps.home')}
          subtitle={t('steps.homeHint')}
          leading={<IconTile icon="home" tone="teal" />}
        />
      </ListGroup>
    </>
  );
}
