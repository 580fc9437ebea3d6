import type { LegDestination } from '@crosspaws/domain/walking/destination';
import { AccessibilityInfo, AppState } from 'react-native';
import { useMapVisibilityStore } from '../../stores/map-visibility-store';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { i18n } from '../i18n/i18n';
import type { UserContext } from '../offline/user-context';
import type { AlertText } from './alert-text';
import { formatArrivalTitle } from './guidance-text';

const t = i18n.getFixedT(null, 'proximity');

export function isMapOnScreen(): boolean {
  return AppState.currentState === 'active' && !useMapVisibilityStore.getState().isMapCovered;
}

/** Makes a screen-reader announcement while the map is on screen, and shows a local notification otherwise. */
export async function announceText({ services }: UserContext, text: AlertText): Promise<void> {
  if (isMapOnScreen()) {
    AccessibilityInfo.announceForAccessibility(`${text.title}. ${text.body}`);
    return;
  }
  await services.notifications.showProximityAlert(text).catch(services.errorReporter.report);
}

export async function announceAlert(context: UserContext, text: AlertText): Promise<void> {
  const { system, errorReporter } = context.services;
  // A local notification vibrates by itself.
  if (isMapOnScreen() || useNotificationPermissionStore.getState().permission === 'denied') {
    await system.playWarningVibration().catch(errorReporter.report);
  }
  await announceText(context, text);
}

export function announceArrival(context: UserContext, destination: LegDestination): Promise<void> {
  return announceText(context, { title: formatArrivalTitle(destination), body: t('arrival.body') });
}

export function announceIdleEnd(context: UserContext): Promise<void> {
  return announceText(context, { title: t('idle.title'), body: t('idle.body') });
}
