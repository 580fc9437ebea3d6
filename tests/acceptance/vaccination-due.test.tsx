import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { Dog } from '@crosspaws/domain/dogs/dog';
import { screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { renderApp, type TestApp } from '../support/app/render-app';
import { enterText, pressButton, pressTab } from '../support/app/user-actions';
import { createVaccination } from '../support/fixtures/health';
import { createDog, createOwner } from '../support/owners';
import { setTimeZone } from '../support/time-zone';

const LAST_HOUR_OF_DAY = 23;
/** A test uses `fallbackZone` when midnight in `zone` could change the day count while it runs. */
const ZONE_CASES = [
  {
    side: 'west',
    zone: { timeZone: 'Pacific/Honolulu', utcOffsetMin: -600 },
    fallbackZone: { timeZone: 'Pacific/Pago_Pago', utcOffsetMin: -660 },
  },
  {
    side: 'east',
    zone: { timeZone: 'Pacific/Tongatapu', utcOffsetMin: 780 },
    fallbackZone: { timeZone: 'Pacific/Kiritimati', utcOffsetMin: 840 },
  },
];

async function renderAppWithDose(daysUntilDue: number): Promise<{ app: TestApp; dog: Dog }> {
  const owner = await createOwner();
  const dog = await createDog(owner, { name: 'Biscuit' });
  await createVaccination(dog, {
    vaccine: 'Leptospirosis',
    givenAt: '2024-03-01',
    dueAt: toCalendarDate(addDays(Date.now(), daysUntilDue)),
  });
  return { app: await renderApp({ owner }), dog };
}

describe.each(ZONE_CASES)('$side of UTC, a vaccination due in 7 days', ({ zone, fallbackZone }) => {
  test('shows its due badge on each screen from My dogs to the card', async () => {
    setTimeZone(zone);
    if (new Date().getHours() === LAST_HOUR_OF_DAY) setTimeZone(fallbackZone);
    await renderAppWithDose(7);

    await pressTab('Profile');
    await pressButton(/Leptospirosis · Due in 7 days/);
    expect(await screen.findByText('Due in 7 days')).toBeOnTheScreen();
    await pressButton(/Vaccination card/);

    expect(await screen.findByText('Given 1 Mar 2024')).toBeOnTheScreen();
    expect(screen.getByText('Due in 7 days')).toBeOnTheScreen();
  });
});

test('clears an overdue badge when a newer dose is recorded', async () => {
  const { app, dog } = await renderAppWithDose(-1);
  await app.openScreen('VaccinationCard', { dogId: dog.id });
  await screen.findByText('Overdue');

  await pressButton('Add vaccination');
  await enterText('Vaccine', ' leptospirosis ');
  await userEvent.press(screen.getByRole('radio', { name: '1 year' }));
  await pressButton('Save');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryByText('Overdue')).not.toBeOnTheScreen();
});
