import { useTranslation } from 'react-i18next';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';

export function useOpenSettingsAction() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { runAction } = useAction();
  return {
    label: t('actions.openSettings'),
    onPress: () => runAction(() => system.openSettings()),
  };
}
