import { useTranslation } from 'react-i18next';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useSharingControl } from '../../hooks/presence/use-sharing-control';
import { formatNameList } from '../../lib/i18n/format';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { PortraitStack } from './PortraitStack';
import { SharingSheet } from './SharingSheet';

/** Says who can see the user, and opens the sheet that changes it. */
export function SharingRow() {
  const { t } = useTranslation('presence');
  const myDogs = useMyDogs();
  const { status, message, sharedDogIds, updateButtonProps, ...sheet } = useSharingControl();

  const sharedDogs = myDogs.items.filter(({ id }) => sharedDogIds.includes(id));
  const isSharing = sharedDogs.length > 0;
  const names = formatNameList(sharedDogs.map(({ name }) => name));
  const title =
    status === 'public' || status === 'friends'
      ? t('sharing.dogsOut', { names, count: sharedDogs.length })
      : t(`sharing.title.${status}`);

  return (
    <>
      <ListRow
        isFlush
        title={title}
        subtitle={message}
        label={t('sharing.change', { title, message })}
        leading={<PortraitStack isWide dogs={isSharing ? sharedDogs : myDogs.items} />}
        onPress={isSharing && status !== 'remote' ? sheet.openSheet : undefined}
      />
      {updateButtonProps && (
        <Button variant="secondary" size="small" icon="crosshairs-gps" {...updateButtonProps} />
      )}
      {sheet.isSheetOpen && <SharingSheet onClose={sheet.closeSheet} />}
    </>
  );
}
