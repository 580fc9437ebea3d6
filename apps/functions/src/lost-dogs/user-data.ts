import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  sightingCollection,
  sightingReporterCollection,
} from '@crosspaws/domain/lost-dogs/sighting';
import { keyBy } from 'es-toolkit';
import { fetchByIds, forEachMatch, listData, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { removeLostReport } from './remove-lost-report';
import { deleteSightings } from './remove-sighting';

export const lostDogsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const reporters = listData(
      await queryByField(db, sightingReporterCollection, 'reporterId', uid).get(),
    );
    const reportersById = keyBy(reporters, ({ id }) => id);
    const sightings = await fetchByIds(db, sightingCollection, Object.keys(reportersById));
    return {
      lostReports: await exportMatches(queryByField(db, lostReportCollection, 'ownerId', uid)),
      sightings: sightings.map((sighting) => ({
        ...sighting,
        photoUrl: reportersById[sighting.id].photoUrl,
      })),
    };
  },

  async deleteData(context, uid) {
    const reporters = queryByField(context.db, sightingReporterCollection, 'reporterId', uid);
    const reports = queryByField(context.db, lostReportCollection, 'ownerId', uid);
    await deleteSightings(context, reporters);
    await forEachMatch(reports, ({ id }) => removeLostReport(context, id));
  },
};
