import { createEventFormSchema } from './event-form';

const capacitySchema = createEventFormSchema(null).shape.capacity;

test.each([
  ['', null],
  ['  ', null],
  [' 12 ', 12],
  ['１２', 12],
])('parses the capacity "%s" as %s', (text, expectedCapacity) => {
  expect(capacitySchema.parse(text)).toBe(expectedCapacity);
});

test.each(['0', '-3', '2.5', '501', 'ten'])('rejects the capacity "%s"', (text) => {
  expect(capacitySchema.safeParse(text).success).toBe(false);
});
