import { foundDogCollection, type FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildFoundDogClosure, buildFoundDogDeletion } from '../../lib/found-dogs/found-dog-writes';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

export function useFoundDogViewModel({ id: foundDogId, finderId }: FoundDog) {
  const { t } = useTranslation(['found-dogs', 'common']);
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const openChat = useOpenDirectChat();
  const closure = useAction();
  const deletion = useAction();
  const isFinder = finderId === uid;
  const safetyItems = useSafetyMenuItems({
    ownerId: finderId,
    collectionPath: foundDogCollection.path,
    documentId: foundDogId,
  });

  function confirmClosure() {
    return closure.runAction(
      () => outbox.submitWrite(buildFoundDogClosure(foundDogId, getServerNow())),
      {
        title: t('post.closeTitle'),
        message: t('post.closeMessage'),
        confirmLabel: t('post.close'),
        isDestructive: false,
      },
    );
  }

  async function confirmDeletion() {
    const isDeleted = await deletion.runAction(
      () => outbox.submitWrite(buildFoundDogDeletion(foundDogId)),
      {
        title: t('post.deleteTitle'),
        message: t('post.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
      },
    );
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  const deletionItem = {
    label: t('post.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  } as const;

  return {
    isFinder,
    menuItems: isFinder ? [deletionItem] : safetyItems,
    confirmClosure,
    isClosing: closure.isRunning,
    openChat: () => openChat(finderId),
    openEditor: () => navigation.navigate('FoundDogEditor', { foundDogId }),
  };
}
