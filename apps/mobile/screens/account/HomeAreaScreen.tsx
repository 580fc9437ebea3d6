import type { Point } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { HomeAreaPicker } from '../../components/account/HomeAreaPicker';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { useUserPosition } from '../../hooks/map/use-user-position';
import { buildHomeAreaUpdate } from '../../lib/account/account-writes';
import type { ScreenProps } from '../../navigation/route-params';

export function HomeAreaScreen({ navigation }: ScreenProps<'HomeArea'>) {
  const { t } = useTranslation('account');
  const { outbox } = useSession();
  const position = useUserPosition();
  const { runAction, isRunning } = useAction();

  // The home is not stored, so the pin cannot start there. Saving it unmoved would expose the home.
  async function confirmHome(selectedPoint: Point) {
    const isSaved = await runAction(() => outbox.submitWrite(buildHomeAreaUpdate(selectedPoint)), {
      title: t('homeArea.confirmTitle'),
      message: t('homeArea.confirmMessage'),
      confirmLabel: t('homeArea.confirm'),
      isDestructive: false,
    });
    if (isSaved) navigation.goBack();
  }

  return (
    <HomeAreaPicker
      initialPoint={position}
      isSaving={isRunning}
      onSave={confirmHome}
      onBack={() => navigation.goBack()}
    />
  );
}
