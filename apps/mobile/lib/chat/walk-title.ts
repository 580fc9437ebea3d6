import { i18n } from '../i18n/i18n';

export function formatWalkChatTitle(place: string | null | undefined): string {
  return place
    ? i18n.t('walkTitle', { ns: 'chat', place })
    : i18n.t('unnamedWalkTitle', { ns: 'chat' });
}
