import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { isOpenReportEvidence } from '../moderation/report-queries';
import { isMediaReferenced } from './media-references';
import { getUploadRef, scheduleSweep, uploadCollection, type UploadRecord } from './upload-record';

const PAGE_SIZE = 50;

/** Once a document holds a file, the document's own removal or edit removes it. */
async function sweepUpload(context: ServerContext, upload: UploadRecord): Promise<void> {
  const { db, mediaStorage } = context;
  const { url, alternateUrl } = upload;
  if (!(await isMediaReferenced(db, url))) {
    if (alternateUrl !== null && !(await isMediaReferenced(db, alternateUrl))) {
      return scheduleSweep(context, upload);
    }
    if (await isOpenReportEvidence(db, url)) return scheduleSweep(context, upload);
    await mediaStorage.remove(url);
  }
  await getUploadRef(db, url).delete();
}

/** Removes the due uploads that no document holds. */
export async function sweepUploads(context: ServerContext): Promise<void> {
  const dueUploads = getCollection(context.db, uploadCollection)
    .where('sweepAt', '<=', context.now)
    .orderBy('sweepAt');
  for await (const page of iteratePages(dueUploads, PAGE_SIZE)) {
    await Promise.all(page.map((snapshot) => sweepUpload(context, snapshot.data())));
  }
}
