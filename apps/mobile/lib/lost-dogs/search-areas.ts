import { toDogSummary } from '@crosspaws/domain/dogs/dog';
import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  searchAreaStateSchema,
  useSearchAreaStore,
  type SearchArea,
  type SearchAreaState,
} from '../../stores/search-area-store';
import { formatNameList } from '../i18n/format';
import { i18n } from '../i18n/i18n';
import { defineStoredValue } from '../offline/stored-value';
import type { UserContext } from '../offline/user-context';
import { announceText } from '../walking/announcements';
import { formatLostDogTraits } from './report-text';

const SEARCH_RADIUS_M = 500;

/** Stored, because the location task can run in a process that has no listeners. */
const storedState = defineStoredValue('search-areas', 2, searchAreaStateSchema);

async function restoreState(context: UserContext): Promise<void> {
  const isRestored = () => useSearchAreaStore.getState().uid === context.uid;
  if (isRestored()) return;
  const state = await storedState.readValue(context);
  if (isRestored()) return;
  useSearchAreaStore.setState({
    ...useSearchAreaStore.getInitialState(),
    ...state,
    uid: context.uid,
  });
}

function saveState(context: UserContext, changes: Partial<SearchAreaState>): Promise<void> {
  useSearchAreaStore.setState(changes);
  return storedState.writeValue(context, useSearchAreaStore.getState());
}

export async function setSearchAreas(
  context: UserContext,
  reports: Pick<LostReport, 'id' | 'ownerId' | 'dog' | 'lat' | 'lng'>[],
): Promise<void> {
  await restoreState(context);
  const areas = reports
    .filter(({ ownerId }) => ownerId !== context.uid)
    .map((report) => ({
      ...toPoint(report),
      id: report.id,
      dog: toDogSummary(report.dog),
      traits: formatLostDogTraits(report.dog),
    }));
  if (!isEqual(areas, useSearchAreaStore.getState().areas)) await saveState(context, { areas });
}

export function formatSearchAlert(areas: SearchArea[]): { title: string; body: string } {
  const t = i18n.getFixedT(null, 'lost-dogs');
  const name = formatNameList(areas.map(({ dog }) => dog.name));
  return {
    title: t('searchArea.title', { name, count: areas.length }),
    body: compact([areas.length === 1 && areas[0].traits, t('searchArea.body')]).join('. '),
  };
}

/** Announces each missing dog the first time that a walk comes within `SEARCH_RADIUS_M` of it. */
export async function announceSearchAreas(
  context: UserContext,
  walkStartedAt: number,
  position: Point,
): Promise<void> {
  await restoreState(context);
  const state = useSearchAreaStore.getState();
  const { enteredIds, dismissedIds } =
    state.walkStartedAt === walkStartedAt ? state : useSearchAreaStore.getInitialState();
  const newAreas = state.areas.filter(
    (area) => !enteredIds.includes(area.id) && getDistanceM(position, area) <= SEARCH_RADIUS_M,
  );
  if (newAreas.length === 0) return;

  const newIds = newAreas.map(({ id }) => id);
  await Promise.all([
    saveState(context, { walkStartedAt, dismissedIds, enteredIds: [...enteredIds, ...newIds] }),
    announceText(context, formatSearchAlert(newAreas)),
  ]);
}

export function dismissSearchAlert(context: UserContext): Promise<void> {
  return saveState(context, { dismissedIds: useSearchAreaStore.getState().enteredIds });
}
