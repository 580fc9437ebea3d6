import type { DistrictLocation } from '@crosspaws/domain/circles/district-location';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { requireHome } from '../account/account-queries';
import type { CallerContext } from '../core/context';

export async function fetchDistrictLocation({ db, uid }: CallerContext): Promise<DistrictLocation> {
  const { district } = await requireHome(db, uid);
  return { ...toLocated(district.center), districtName: district.name };
}
