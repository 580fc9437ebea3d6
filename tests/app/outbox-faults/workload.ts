import { getPairId } from '@crosspaws/domain/core/fields';
import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import { range } from 'es-toolkit/math';
import { buildMessageCreation } from '../../../apps/mobile/lib/chat/chat-writes';
import { buildPhotoCreation } from '../../../apps/mobile/lib/gallery/photo-writes';
import type { Write } from '../../../apps/mobile/lib/offline/write';
import { buildCommentCreation } from '../../../apps/mobile/lib/posts/post-writes';
import {
  buildPlaceCreation,
  buildPlaceDeletion,
  buildPlaceUpdate,
} from '../../../apps/mobile/lib/saved-places/saved-place-writes';
import { createId } from '../../support/ids';

const POINT = { lat: -34.9075, lng: -56.159 };

interface WorkloadOptions {
  writeCount: number;
  random: () => number;
  dog: Dog;
  recipientId: string;
  postId: string;
  /** Returns the URI of a new local file that contains `text`. */
  createFile: (text: string) => string;
}

/** The server's state after each write has been applied once, in order. Lists hold write labels. */
export interface ServerState {
  places: SavedPlace[];
  messages: string[];
  messageFiles: string[];
  comments: string[];
  galleryFiles: string[];
}

/** Random writes from the app's own builders. The `title` of each is its unique label. */
export function createWorkload({
  writeCount,
  random,
  dog,
  recipientId,
  postId,
  createFile,
}: WorkloadOptions) {
  const { ownerId } = dog;
  const conversationId = getPairId(ownerId, recipientId);
  const state: ServerState = {
    places: [],
    messages: [],
    messageFiles: [],
    comments: [],
    galleryFiles: [],
  };

  function createPlace(name: string): Write {
    const identity = { id: createId(), ownerId, createdAt: Date.now() };
    state.places.push({ ...identity, name, ...POINT });
    return buildPlaceCreation(identity, { name, point: POINT });
  }

  // Updates and deletions take the newest place, whose earlier writes are probably still queued.
  function updatePlace(name: string): Write {
    const place = state.places.pop();
    if (!place) return createPlace(name);
    state.places.push({ ...place, name });
    return buildPlaceUpdate(place, { name, point: POINT });
  }

  function deletePlace(label: string): Write {
    const place = state.places.pop();
    return place ? buildPlaceDeletion(place) : createPlace(label);
  }

  function sendMessage(text: string, photoUrl: string | null = null): Write {
    state.messages.push(text);
    return buildMessageCreation({
      id: createId(),
      conversationId,
      senderId: ownerId,
      text,
      photoUrl,
      sentAt: Date.now(),
    });
  }

  function sendPhotoMessage(text: string): Write {
    state.messageFiles.push(text);
    return sendMessage(text, createFile(text));
  }

  function addComment(text: string): Write {
    state.comments.push(text);
    return buildCommentCreation({
      id: createId(),
      postId,
      circleId: null,
      authorId: ownerId,
      text,
      isEdited: false,
      createdAt: Date.now(),
    });
  }

  function addGalleryPhoto(label: string): Write {
    state.galleryFiles.push(label);
    return buildPhotoCreation(dog, createFile(label));
  }

  // With retries, the share of each callable in 1,000 writes stays under its rate limit.
  const builders = [
    { percentage: 32, buildWrite: createPlace },
    { percentage: 30, buildWrite: updatePlace },
    { percentage: 16, buildWrite: deletePlace },
    { percentage: 6, buildWrite: sendMessage },
    { percentage: 2, buildWrite: sendPhotoMessage },
    { percentage: 8, buildWrite: addComment },
    { percentage: 6, buildWrite: addGalleryPhoto },
  ].flatMap(({ percentage, buildWrite }) => range(percentage).map(() => buildWrite));

  const writes = range(writeCount).map((index): Write => {
    const label = `write-${String(index).padStart(4, '0')}`;
    const buildWrite = builders[Math.floor(random() * builders.length)];
    return { ...buildWrite(label), title: label };
  });
  return { writes, conversationId, expectedState: state };
}
