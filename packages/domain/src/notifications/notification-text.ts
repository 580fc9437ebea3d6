import type { Language } from '../account/settings';
import type { NotificationParams, NotificationType } from './content';
import { englishTemplates } from './english-templates';
import { spanishTemplates } from './spanish-templates';
import type { DateFormatters, NotificationTemplates, NotificationText } from './template';

const TEMPLATES: Record<Language, NotificationTemplates> = {
  en: englishTemplates,
  es: spanishTemplates,
};

const UNKNOWN_ACTOR_NAMES: Record<Language, string> = { en: 'Someone', es: 'Alguien' };

/** The title and body that both the push and the inbox show. */
export function formatNotification<Type extends NotificationType>(
  notification: { type: Type; params: NotificationParams[Type]; actorName: string | null },
  language: Language,
  formatters: DateFormatters,
): NotificationText {
  const renderTemplate = TEMPLATES[language][notification.type];
  const actorName = notification.actorName ?? UNKNOWN_ACTOR_NAMES[language];
  return renderTemplate(notification.params, { ...formatters, actorName });
}
