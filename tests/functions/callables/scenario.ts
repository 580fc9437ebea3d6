import { getPairId } from '@crosspaws/domain/core/fields';
import { requestSignInCode } from '@crosspaws/functions/auth/request-sign-in-code';
import { createListing } from '../../support/fixtures/adoption';
import { sendText } from '../../support/fixtures/chat';
import { createFullAccount } from '../../support/fixtures/full-account';
import { createSighting } from '../../support/fixtures/lost-dogs';
import { requestSitter } from '../../support/fixtures/sit-requests';
import { createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { readSignInCode } from '../../support/sign-in-code';

/** A state in which `owner` can call every callable successfully. */
export async function createScenario() {
  const account = await createFullAccount();
  const unrelatedOwner = await createOwner();
  const { uid, email } = unrelatedOwner;
  await requestSignInCode(createTestContext(), { email, language: 'en' });
  return {
    ...account,
    ownMessageId: await sendText(account.owner, getPairId(account.owner.uid, uid), 'Hello'),
    signIn: { email, code: await readSignInCode(email) },
    unrelatedOwner: {
      uid,
      listingId: (await createListing(unrelatedOwner)).id,
      sitRequestId: (await requestSitter(unrelatedOwner)).id,
      sightingId: (await createSighting(unrelatedOwner, account.lostDogs.ownReport)).id,
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
