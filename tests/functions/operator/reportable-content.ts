import { profileCollection } from '@crosspaws/domain/account/profile';
import { getPairId, joinIds } from '@crosspaws/domain/core/fields';
import { writeDocument } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import { buildProfile } from '../../support/documents';
import { createApplication, createListing } from '../../support/fixtures/adoption';
import { listMessages, sendPhoto } from '../../support/fixtures/chat';
import { createCircle } from '../../support/fixtures/circles';
import { createEvent } from '../../support/fixtures/events';
import { createFoundDog } from '../../support/fixtures/found-dogs';
import { createGalleryData } from '../../support/fixtures/gallery';
import { createLostReport, createSighting } from '../../support/fixtures/lost-dogs';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { createComment, createPost } from '../../support/fixtures/posts';
import { offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createDog, type TestOwner } from '../../support/owners';

type ContentFactory = (
  author: TestOwner,
  reporter: TestOwner,
) => Promise<{ id: string; photoUrl?: string | null }>;

/** Each creates content that `reporter` can read, with a file where the kind can have one. */
export const CONTENT_FACTORY_BY_PATH: Record<string, ContentFactory> = {
  async adoptionListings(author) {
    const { id, photoUrls } = await createListing(author);
    return { id, photoUrl: photoUrls[0] };
  },
  async applications(author, reporter) {
    const listing = await createListing(reporter);
    await createApplication(author, listing.id);
    return { id: joinIds(listing.id, author.uid) };
  },
  async circles(author) {
    const id = await createCircle(author);
    const photoUrl = await uploadTestPhoto(author);
    await createPost(author, { circleId: id, photoUrl });
    return { id, photoUrl };
  },
  comments: async (author, reporter) => createComment(author, (await createPost(reporter)).id),
  async conversations(author, reporter) {
    const id = getPairId(author.uid, reporter.uid);
    return { id, photoUrl: await sendPhoto(author, id) };
  },
  dogs: async (author) => createDog(author, { photoUrl: await uploadTestPhoto(author) }),
  events: (author) => createEvent(author),
  foundDogs: async (author) => createFoundDog(author, { photoUrl: await uploadTestPhoto(author) }),
  lostReports: (author) => createLostReport(author),
  async messages(author, reporter) {
    const conversationId = getPairId(author.uid, reporter.uid);
    await sendPhoto(author, conversationId);
    const [message] = await listMessages(conversationId);
    return message;
  },
  async photos(author) {
    const { id, url } = await createGalleryData(author);
    return { id, photoUrl: url };
  },
  plannedWalks: (author) => createPlannedWalk(author),
  posts: async (author) => createPost(author, { photoUrl: await uploadTestPhoto(author) }),
  async profiles(author) {
    const avatarUrl = await uploadTestPhoto(author);
    await writeDocument(profileCollection, buildProfile(author.uid, { avatarUrl }));
    return { id: author.uid, photoUrl: avatarUrl };
  },
  async sightings(author, reporter) {
    const photoUrl = await uploadTestPhoto(author);
    return createSighting(author, await createLostReport(reporter), { photoUrl });
  },
  async sitOffers(author, reporter) {
    const request = await requestSitter(reporter);
    await offerSitting(author, request.id);
    return { id: joinIds(request.id, author.uid) };
  },
  sitRequests: (author) => requestSitter(author),
};
