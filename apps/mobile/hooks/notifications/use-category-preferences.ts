import { buildItemChange } from '@crosspaws/domain/core/changes';
import {
  notificationCategorySchema,
  type NotificationCategory,
} from '@crosspaws/domain/notifications/category';
import { buildSettingsUpdate } from '../../lib/account/account-writes';
import { useAccount } from '../account/use-account';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

export function useCategoryPreferences() {
  const { uid, outbox } = useSession();
  const { settings } = useAccount();
  const { runAction } = useAction();

  async function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean) {
    const mutedCategories = buildItemChange(category, !isEnabled);
    await runAction(() => outbox.submitWrite(buildSettingsUpdate(uid, { mutedCategories })));
  }

  const preferences = notificationCategorySchema.options.map((category) => ({
    category,
    isEnabled: !settings.mutedCategories.includes(category),
  }));
  return { preferences, setCategoryEnabled };
}
