import { buildDog } from '../../../../tests/support/documents';
import { buildVaccination } from '../../../../tests/support/dog-records';
import { buildVaccinationCardHtml } from './vaccination-card-html';

const NOW = new Date(2026, 5, 1).getTime();

test('escapes every text that a user wrote', () => {
  const markup = '<img src="x">';
  const dog = buildDog('owner', { name: markup, breed: markup });
  const doses = [buildVaccination(dog, { vaccine: markup })];

  const html = buildVaccinationCardHtml({ dog, ownerName: markup, doses }, NOW);

  expect(html).not.toContain('<img');
  expect(html).toContain('Owner: &lt;img src=&quot;x&quot;&gt;');
});

test('does not print a superseded dose as overdue', () => {
  const dog = buildDog('owner');
  const doses = [
    buildVaccination(dog, { givenAt: '2025-03-01', dueAt: '2026-03-01' }),
    buildVaccination(dog, { givenAt: '2026-03-02', dueAt: '2027-03-02' }),
  ];

  const html = buildVaccinationCardHtml({ dog, ownerName: 'Ana', doses }, NOW);

  expect(html.match(/Up to date|Earlier dose|Overdue/g)).toEqual(['Up to date', 'Earlier dose']);
});
