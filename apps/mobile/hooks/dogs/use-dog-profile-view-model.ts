import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useOwnLostReports } from '../lost-dogs/use-lost-report';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

export function useDogProfileViewModel({ id: dogId, ownerId }: Dog) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const openDirectChat = useOpenDirectChat();
  const menuItems = useSafetyMenuItems({
    ownerId,
    collectionPath: dogCollection.path,
    documentId: dogId,
  });
  const openReport = useOwnLostReports().items.find(
    ({ dog, status }) => dog.id === dogId && status === 'missing',
  );

  function openLostReport() {
    if (openReport) navigation.navigate('LostReport', { reportId: openReport.id });
    else navigation.navigate('LostReportEditor', { dogId });
  }

  return {
    isOwnDog: ownerId === uid,
    isMissing: openReport !== undefined,
    menuItems,
    openLostReport,
    openEditor: () => navigation.navigate('DogEditor', { dogId }),
    openChat: () => openDirectChat(ownerId),
  };
}
