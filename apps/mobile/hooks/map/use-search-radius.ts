import { RADIUS_OPTIONS_KM, type RadiusKm } from '@crosspaws/domain/account/settings';
import { buildSettingsUpdate } from '../../lib/account/account-writes';
import { formatLength } from '../../lib/i18n/format';
import { useAccount } from '../account/use-account';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

const KILOMETRE_M = 1000;

export function useSearchRadius() {
  const { uid, outbox } = useSession();
  const { radiusKm } = useAccount().settings;
  const { runAction } = useAction();

  function setRadiusKm(nextRadiusKm: RadiusKm) {
    return runAction(() =>
      outbox.enqueueWrite(buildSettingsUpdate(uid, { radiusKm: nextRadiusKm })),
    );
  }

  const options = RADIUS_OPTIONS_KM.map((value) => ({
    value,
    label: formatLength(value * KILOMETRE_M),
  }));
  return { radiusKm, radiusM: radiusKm * KILOMETRE_M, options, setRadiusKm };
}
