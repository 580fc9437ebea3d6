import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { postCollection, type Post } from '@crosspaws/domain/posts/post';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { createComment } from '@crosspaws/functions/posts/save-comment';
import { createPost } from '@crosspaws/functions/posts/save-post';
import { drawSeedDog } from '../../dog-portraits';
import type { SeedContext } from '../../seed-context';

interface SeedPost extends Pick<Post, 'id' | 'authorId' | 'kind' | 'text'> {
  ageMs: number;
  circleId?: string;
  photo?: [dogId: string, variant: number];
  comments?: [authorId: string, text: string][];
}

const COMMENT_INTERVAL_MS = 5 * MINUTE_MS;

const SEED_POSTS: SeedPost[] = [
  {
    id: 'post-first-swim',
    authorId: 'rafael',
    kind: 'meetup',
    ageMs: 25 * MINUTE_MS,
    text: 'Waffle finally went in the water! Same spot on Saturday if anyone’s keen.',
    photo: ['waffle', 2],
    comments: [
      ['elena', 'On those legs! Well done, Waffle.'],
      ['ana', 'Biscuit is in. She’ll bring her own stick.'],
      ['hernan', 'Go before ten, the sand gets too hot for paws after that.'],
      ['rafael', 'Nine o’clock by the steps, then. See you all there!'],
    ],
  },
  {
    id: 'post-fountain',
    authorId: 'sofia',
    kind: 'news',
    ageMs: 2 * HOUR_MS,
    text: 'The fountain by the lake in Parque Rodó is off this week, so bring water.',
  },
  {
    id: 'post-found-lead',
    authorId: 'ana',
    kind: 'news',
    ageMs: 6 * HOUR_MS,
    text: 'Found a red lead on a bench in Villa Biarritz. I left it at the flower stall.',
    comments: [['mateo', 'That’s Lobo’s, thank you! I’ll pick it up tonight.']],
  },
  {
    id: 'post-microchips',
    authorId: 'natalia',
    kind: 'event',
    ageMs: DAY_MS,
    text: 'Free microchipping in Parque Batlle on Sunday, 10 to 2. Tango went last time and only noticed the treats.',
    photo: ['tango', 3],
    comments: [
      ['tomas', 'No booking needed, I called to check.'],
      ['paula', 'Take your ID and the vaccination card.'],
    ],
  },
  {
    id: 'post-grass-seeds',
    authorId: 'joaquin',
    kind: 'news',
    ageMs: 2 * DAY_MS,
    text: 'Grass seeds are everywhere near the lighthouse. Check ears and paws when you get home: Milo needed the vet to get one out.',
  },
  {
    id: 'post-sunrise',
    authorId: 'valentina',
    circleId: 'circle-early-walkers',
    kind: 'meetup',
    ageMs: 3 * HOUR_MS,
    text: 'Sunrise walk to the lighthouse on Friday? I’ll bring the bizcochos.',
    photo: ['toby', 4],
    comments: [
      ['gabriela', 'We’re in, at dachshund speed.'],
      ['ana', 'Perfect. 6:30 at the usual bench.'],
    ],
  },
  {
    id: 'post-quiet-hour',
    authorId: 'diego',
    circleId: 'circle-shy-dogs',
    kind: 'news',
    ageMs: 9 * HOUR_MS,
    text: 'The rose garden is almost empty after lunch. Mochi sniffed another dog there today, all by himself.',
  },
];

async function seedPost(
  seed: SeedContext,
  { authorId, ageMs, circleId, photo, comments = [], ...post }: SeedPost,
): Promise<void> {
  if ((await getDocumentRef(seed.db, postCollection, post.id).get()).exists) return;
  const createdAt = seed.now - ageMs;
  const photoUrl = photo
    ? await seed.uploadPhoto(
        authorId,
        await drawSeedDog(...photo),
        circleId ? 'private-photo' : 'photo',
      )
    : null;

  await createPost(seed.getCallerContext(authorId, createdAt), {
    ...post,
    circleId: circleId ?? null,
    photoUrl,
  });
  for (const [index, [commenterId, text]] of comments.entries()) {
    const context = seed.getCallerContext(
      commenterId,
      createdAt + (index + 1) * COMMENT_INTERVAL_MS,
    );
    await createComment(context, { id: `${post.id}-comment-${index}`, postId: post.id, text });
  }
}

export async function seedPosts(seed: SeedContext): Promise<void> {
  await Promise.all(SEED_POSTS.map((post) => seedPost(seed, post)));
}
