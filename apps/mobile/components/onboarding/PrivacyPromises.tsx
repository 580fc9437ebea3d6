import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function PrivacyPromises() {
  const { t } = useTranslation('onboarding');

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="toggle-switch-off-outline" tone="green" />}
        title={t('promises.offTitle')}
        subtitle={t('promises.offMessage')}
      />
      <ListRow
        leading={<IconTile icon="blur" tone="blue" />}
        title={t('promises.offsetTitle')}
        subtitle={t('promises.offsetMessage')}
      />
      <ListRow
        leading={<IconTile icon="shield-home" tone="purple" />}
        title={t('promises.homeTitle')}
        subtitle={t('promises.homeMessage')}
      />
    </ListGroup>
  );
}
