import { getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import { getPairId } from '@crosspaws/domain/core/fields';

const DAY_MIN = 24 * 60;

export type SeedContent = string | { dogId: string; variant: number };

export interface SeedThread {
  conversationId: string;
  /** How many of the last messages Ana has not read. */
  unreadCount: number;
  messages: [senderId: string, ageMin: number, content: SeedContent][];
}

export const SEED_THREADS: SeedThread[] = [
  {
    conversationId: getPairId('ana', 'elena'),
    unreadCount: 0,
    messages: [
      ['elena', DAY_MIN + 95, 'Nala slept all afternoon. Biscuit wore her out!'],
      ['ana', DAY_MIN + 90, 'Same here. There is still sand in the car.'],
      ['elena', 19, 'Are you two heading to the park?'],
      ['ana', 17, 'Yes! Leaving in five'],
      ['elena', 15, { dogId: 'nala', variant: 2 }],
      ['elena', 15, 'Someone is already waiting'],
      ['ana', 14, 'That face! On our way'],
    ],
  },
  {
    conversationId: getPairId('ana', 'bruno'),
    unreadCount: 2,
    messages: [
      ['bruno', 2 * DAY_MIN, 'Thanks for crossing the street this morning. Thor stayed calm.'],
      ['ana', 2 * DAY_MIN - 6, 'Any time. He is doing so much better.'],
      ['bruno', 7, { dogId: 'thor', variant: 3 }],
      ['bruno', 6, 'Our trainer suggests a parallel walk. Would Biscuit be up for it?'],
    ],
  },
  {
    conversationId: getPairId('ana', 'gabriela'),
    unreadCount: 0,
    messages: [
      ['ana', DAY_MIN + 40, 'Which vet do you take Pipa and Otto to?'],
      ['gabriela', DAY_MIN + 22, 'The clinic on Ellauri. Go early, it fills up after ten.'],
      ['gabriela', DAY_MIN + 21, 'Book at example.com/ellauri or call 2700 0000.'],
      ['ana', DAY_MIN + 20, 'Perfect, thank you!'],
    ],
  },
  {
    conversationId: getPairId('ana', 'hernan'),
    unreadCount: 0,
    messages: [
      ['ana', 3 * DAY_MIN + 50, 'Biscuit came home with a blue frisbee. Is it yours?'],
      ['hernan', 3 * DAY_MIN, 'It is! Kira has been looking everywhere.'],
      ['hernan', 3 * DAY_MIN, { dogId: 'kira', variant: 1 }],
    ],
  },
  {
    conversationId: getWalkConversationId('rodo-sunset'),
    unreadCount: 0,
    messages: [
      ['elena', 190, 'Look for us by the pedal boats.'],
      ['elena', 189, "There's shade and a water fountain."],
      ['ana', 182, "Works for us. I'll bring a spare bowl."],
      ['gabriela', 65, { dogId: 'otto', variant: 4 }],
      ['gabriela', 64, 'Otto is ready'],
      ['ana', 60, 'See you all there!'],
    ],
  },
  {
    conversationId: getWalkConversationId('ana-morning'),
    unreadCount: 1,
    messages: [
      ['ana', 320, 'Easy pace, with a coffee stop at the end.'],
      ['diego', 240, 'Count us in. Mochi will watch from the sand.'],
    ],
  },
];
