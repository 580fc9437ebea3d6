import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function SupportLinks() {
  const { t } = useTranslation(['legal', 'common']);
  const { dialogs, links, system } = useServices();
  const { runAction } = useAction();

  async function copyAddress() {
    await system.copyText(links.supportEmail);
    dialogs.showMessage({
      title: t('support.copiedTitle'),
      message: t('support.copiedMessage'),
      dismissLabel: t('common:actions.ok'),
    });
  }

  // `openUrl` rejects on a phone with no mail app.
  function composeMail() {
    return system.openUrl(`mailto:${links.supportEmail}`).catch(copyAddress);
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="email" tone="blue" />}
        title={t('support.write')}
        subtitle={links.supportEmail}
        onPress={() => runAction(composeMail)}
      />
      <ListRow
        leading={<IconTile icon="account-remove" tone="red" />}
        title={t('support.deletion')}
        subtitle={t('support.deletionHint')}
        onPress={() => runAction(() => system.openUrl(links.deletionUrl))}
      />
    </ListGroup>
  );
}
