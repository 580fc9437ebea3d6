import type { Circle } from '@crosspaws/domain/circles/circle';
import { compact } from 'es-toolkit/array/compact';
import { i18n } from '../i18n/i18n';

export function formatCircleFacts({ districtName, memberCount }: Circle): string {
  const memberCountText = i18n.t('memberCount', { ns: 'circles', count: memberCount });
  return compact([districtName, memberCountText]).join(' · ');
}
