import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import { waitFor } from '@testing-library/react-native';
import { getAdminDb } from '../admin';
import type { ReportInput } from '../fixtures/lost-dogs';
import type { TestOwner } from '../owners';
import { renderApp } from './render-app';

export async function openReport(owner: TestOwner, report: ReportInput) {
  const app = await renderApp({ owner });
  await app.openScreen('LostReport', { reportId: report.id });
  return app;
}

export function waitForStoredReport(owner: TestOwner, expectedFields: object) {
  return waitFor(async () => {
    expect(
      listData(await queryByField(getAdminDb(), lostReportCollection, 'ownerId', owner.uid).get()),
    ).toMatchObject([expectedFields]);
  });
}
