import { alertLevelSchema } from '@crosspaws/domain/walking/alert-policy';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/form/ChipGroup';
import { CategoryTile } from '../../components/notifications/CategoryTile';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { UnsentWritesNotice } from '../../components/offline/UnsentWritesNotice';
import { AppText } from '../../components/ui/AppText';
import { ChoiceChip } from '../../components/ui/ChoiceChip';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSession } from '../../hooks/core/use-session';
import { useCategoryPreferences } from '../../hooks/notifications/use-category-preferences';
import { setAlertLevel } from '../../lib/walking/alerts';
import { useAlertStore } from '../../stores/alert-store';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';

function AlertLevelSetting() {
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

export function NotificationPreferencesScreen() {
  const { t } = useTranslation('notifications');
  const permission = useNotificationPermissionStore((state) => state.permission);
  const { preferences, setCategoryEnabled } = useCategoryPreferences();

  return (
    <Screen title={t('preferences.title')}>
      <UnsentWritesNotice />
      <ScrollContent>
        <NotificationPermissionNotice />
        {permission === 'granted' && (
          <Notice tone="green" icon="bell-check" title={t('permission.grantedTitle')} />
        )}
        <AlertLevelSetting />
        <SectionLabel title={t('preferences.section')} />
        <ListGroup>
          {preferences.map(({ category, isEnabled }) => (
            <SwitchRow
              key={category}
              title={t(`categories.${category}.title`)}
              subtitle={t(`categories.${category}.description`)}
              leading={<CategoryTile category={category} />}
              value={isEnabled}
              onChange={(value) => setCategoryEnabled(category, value)}
            />
          ))}
        </ListGroup>
        <AppText variant="caption">{t('preferences.footnote')}</AppText>
      </ScrollContent>
    </Screen>
  );
}
