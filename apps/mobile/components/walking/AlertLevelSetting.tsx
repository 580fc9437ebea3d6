import { alertLevelSchema } from '@crosspaws/domain/walking/alert-policy';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/core/use-session';
import { setAlertLevel } from '../../lib/walking/alerts';
import { useAlertStore } from '../../stores/alert-store';
import { ChipGroup } from '../form/ChipGroup';
import { AppText } from '../ui/AppText';
import { ChoiceChip } from '../ui/ChoiceChip';
import { SectionLabel } from '../ui/SectionLabel';

export function AlertLevelSetting() {
  const { t } = useTranslation('proximity');
  const session = useSession();
  const chosenLevel = useAlertStore((state) => state.level);

  return (
    <>
      <SectionLabel title={t('level.title')} />
      <ChipGroup role="radiogroup" label={t('level.title')}>
        {alertLevelSchema.options.map((level) => (
          <ChoiceChip
            key={level}
            label={t(`level.${level}`)}
            isSelected={level === chosenLevel}
            onPress={() => void setAlertLevel(session, level)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption">{t('level.hint')}</AppText>
    </>
  );
}
