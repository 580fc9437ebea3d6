import { sightingCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { keyBy, omit } from 'es-toolkit';
import { fetchByIds, iteratePages, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryOwnerReports, querySightingReporters } from './lost-dog-queries';
import { removeLostReport } from './remove-lost-report';
import { deleteSightings } from './remove-sighting';

export const lostDogsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const reports = listData(await queryOwnerReports(db, uid).get());
    const reporters = listData(await querySightingReporters(db, 'reporterId', uid).get());
    const reportersById = keyBy(reporters, ({ id }) => id);
    const sightings = await fetchByIds(db, sightingCollection, Object.keys(reportersById));
    return {
      lostReports: reports.map((report) => omit(report, ['tileIds'])),
      sightings: sightings.map((sighting) => ({
        ...sighting,
        photoUrl: reportersById[sighting.id].photoUrl,
      })),
    };
  },

  async deleteData(context, uid) {
    await deleteSightings(context, querySightingReporters(context.db, 'reporterId', uid));
    for await (const page of iteratePages(queryOwnerReports(context.db, uid))) {
      for (const { id } of page) await removeLostReport(context, id);
    }
  },
};
