import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit';
import type * as Localization from 'expo-localization';
import { useClockStore } from '../../apps/mobile/stores/clock-store';
import { getAdminDb } from '../support/admin';
import { renderApp, type TestApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { chooseOption, enterText, pressButton } from '../support/app/user-actions';
import { createCareData } from '../support/fixtures/care';
import { acceptSitter, offerSitting, requestSitter } from '../support/fixtures/sit-requests';
import { createDog, createOwner, type TestOwner } from '../support/owners';
import { setMiddayTimeZone } from '../support/time-zone';

/** The server's clock cannot advance, so the week ends today and the sitter's phone replays it. */
const WEEK_DAY_OFFSETS = range(-6, 1);

let owner: TestOwner;

async function listRecordDates(): Promise<string[]> {
  const records = queryByField(getAdminDb(), healthRecordCollection, 'ownerId', owner.uid);
  return listData(await records.get())
    .map(({ date }) => date)
    .sort();
}

async function readPhoneStorage({ uid }: TestOwner): Promise<string> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`users/${uid}/`));
  return JSON.stringify(await AsyncStorage.multiGet(keys));
}

function setPhoneDayOffset(dayOffset: number) {
  const now = Date.now();
  return runInAct(() =>
    useClockStore.setState({ offsetMs: addDays(now, dayOffset).getTime() - now }),
  );
}

async function pickDay(app: TestApp, label: RegExp, dayOffset: number): Promise<void> {
  await pressButton(label);
  await app.datePicker.pickDate(addDays(Date.now(), dayOffset));
}

async function signOut(app: TestApp): Promise<void> {
  await app.openScreen('Tabs', { screen: 'Profile' });
  await pressButton('Sign out');
  await app.dialogs.confirm();
  await screen.findByRole('button', { name: 'Sign in' });
}

/** The server ends a sitting at midnight in the time zone that its owner's phone reports. */
function reportTimeZone(timeZone: string): void {
  const localization = jest.requireMock<typeof Localization>('expo-localization');
  const [calendar] = localization.getCalendars();
  jest.spyOn(localization, 'getCalendars').mockReturnValue([{ ...calendar, timeZone }]);
}

beforeEach(async () => {
  reportTimeZone(setMiddayTimeZone());
  owner = await createOwner({ displayName: 'Ana' });
});

describe('with a sitter', () => {
  let sitter: TestOwner;

  async function enterCareDetails(app: TestApp, dogId: string): Promise<void> {
    await app.openScreen('DogCare', { dogId });
    await pressButton('Add medication');
    await enterText('Name', 'Ear drops');
    await enterText('Dose', '3 drops');
    await pickDay(app, /^First day/, WEEK_DAY_OFFSETS[0]);
    await pressButton('Save');
    await pressButton(/Fill in the care card/);
    await enterText('Food', 'No chicken.');
    await enterText("Vet's phone", '2712 3456');
    await pressButton('Save');
    await screen.findByText('No chicken.');
  }

  /** Resolves to the request's id. */
  async function askForSitter(app: TestApp): Promise<string> {
    await app.openScreen('SitRequestEditor', {});
    await pickDay(app, /^First day/, WEEK_DAY_OFFSETS[0]);
    await pickDay(app, /^Last day/, 0);
    await pressButton('Post');
    await screen.findByText('Needs a sitter');
    const requests = queryByField(getAdminDb(), sitRequestCollection, 'ownerId', owner.uid);
    return waitFor(async () => {
      const { docs } = await requests.get();
      expect(docs).toHaveLength(1);
      return docs[0].id;
    });
  }

  async function offerHelp(requestId: string): Promise<void> {
    const app = await renderApp({ owner: sitter, isSecondPhone: true });
    await app.openScreen('SitRequest', { requestId });
    await pressButton('Offer help');
    await pressButton('Send');
    await screen.findByText('You offered to help');
    // Sign-out discards an offer that is still in the outbox.
    const offers = queryByField(getAdminDb(), sitOfferCollection, 'requestId', requestId);
    await waitFor(async () => expect((await offers.get()).size).toBe(1));
    await signOut(app);
  }

  beforeEach(async () => {
    sitter = await createOwner({ displayName: 'Sam' });
  });

  test('a dog on daily medication spends a week', async () => {
    const { id: dogId } = await createDog(owner, { name: 'Biscuit' });
    const ownerApp = await renderApp({ owner, isSecondPhone: true });
    await enterCareDetails(ownerApp, dogId);
    const requestId = await askForSitter(ownerApp);
    await offerHelp(requestId);

    await ownerApp.restartApp();
    await ownerApp.openScreen('SitRequest', { requestId });
    await pressButton("Accept Sam's offer");
    await ownerApp.dialogs.confirm();
    await screen.findByPlaceholderText('Message');
    await ownerApp.openScreen('DogCare', { dogId });
    await screen.findByText(/^Sam can read this until the sitting ends/);

    const sitterApp = await renderApp({ owner: sitter, notificationPermission: 'granted' });
    await waitFor(async () => expect(await readPhoneStorage(sitter)).toContain('No chicken.'));
    await waitFor(async () => expect(await readPhoneStorage(sitter)).toContain('Ear drops'));
    await sitterApp.setOnline(false);
    await sitterApp.openScreen('Tabs', { screen: 'Profile' });
    await pressButton(/Biscuit's care/);
    await pressButton('Call 2712 3456');
    expect(sitterApp.services.system.openUrl).toHaveBeenCalledWith('tel:27123456');

    for (const [index, dayOffset] of WEEK_DAY_OFFSETS.entries()) {
      await setPhoneDayOffset(dayOffset);
      await waitFor(() =>
        expect(sitterApp.notifications.listReminders()).toHaveLength(
          WEEK_DAY_OFFSETS.length - index,
        ),
      );
      await pressButton(/^Mark given: Ear drops/);
      await screen.findByText(/^Given /);
    }
    await sitterApp.setOnline(true);
    const dates = WEEK_DAY_OFFSETS.map((dayOffset) =>
      toCalendarDate(addDays(Date.now(), dayOffset)),
    );
    await waitFor(async () => expect(await listRecordDates()).toEqual(dates));
    await waitFor(async () =>
      expect(await readPhoneStorage(sitter)).not.toContain('markDoseGiven'),
    );

    await sitterApp.setOnline(false);
    await setPhoneDayOffset(1);
    expect(await screen.findByText('This care card is closed')).toBeOnTheScreen();
    await waitFor(async () => expect(await readPhoneStorage(sitter)).not.toMatch(/chicken|drops/));
  });

  test('an edit of the dates is confirmed by the sitter', async () => {
    const { id: requestId } = await requestSitter(owner);
    await offerSitting(sitter, requestId);
    await acceptSitter(owner, requestId, sitter);
    const ownerApp = await renderApp({ owner });
    await ownerApp.openScreen('SitRequest', { requestId });

    await pressButton('Edit');
    await pickDay(ownerApp, /^Last day/, 9);
    await pressButton('Save');
    await screen.findByText('Asked about the new dates');
    const sitterApp = await renderApp({ owner: sitter, isSecondPhone: true });
    await sitterApp.openScreen('SitRequest', { requestId });
    await pressButton('Confirm dates');

    expect(await screen.findByText("You're the sitter")).toBeOnTheScreen();
  });
});

test('a monthly tablet that is added offline is marked given in one tap', async () => {
  const { id: dogId } = await createDog(owner);
  const app = await renderApp({ owner });
  await app.openScreen('DogCare', { dogId });
  await screen.findByText('No medication');
  await app.setOnline(false);
  await pressButton('Add medication');
  await enterText('Name', 'Flea tablet');
  await chooseOption('Monthly');
  await pressButton('Save');

  await pressButton(/^Mark given: Flea tablet/);

  expect(await screen.findByText(/^Every month · next/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.notifications.listReminders()[0].fireAt).toBeGreaterThan(
      addDays(Date.now(), 26).getTime(),
    ),
  );
  await app.setOnline(true);
  await waitFor(async () => expect(await listRecordDates()).toHaveLength(1));
});

describe('a reminder', () => {
  let app: TestApp;

  beforeEach(async () => {
    await createCareData(owner);
    app = await renderApp({ owner, notificationPermission: 'granted' });
    await waitFor(() => expect(app.notifications.listReminders()).not.toEqual([]));
  });

  test("opens its dog's care when tapped", async () => {
    await app.notifications.tap(app.notifications.listReminders()[0].data);

    expect(await screen.findByText('No chicken.')).toBeOnTheScreen();
  });

  test('is removed at sign-out', async () => {
    await signOut(app);

    expect(app.notifications.listReminders()).toEqual([]);
  });
});
