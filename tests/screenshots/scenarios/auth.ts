import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { getButton, getField } from '../../support/browser/locators';
import { configureSimulator, openScreen } from '../../support/browser/preview-page';
import type { Scenario, ScenarioContext } from '../scenario';

function createEmail(): string {
  return `sofia-${randomUUID().slice(0, 4)}@example.com`;
}

/** Reads the code from the dev entry's chip, and dismisses the chip. */
async function takeMailedCode({ page }: ScenarioContext): Promise<string> {
  const chip = page.getByText('Demo mail:');
  const text = await chip.innerText();
  await chip.click();
  return text;
}

async function captureSignUp(context: ScenarioContext): Promise<void> {
  const { page, t, captureScreen } = context;
  await getButton(page, t('auth:createAccount')).click();
  await getButton(page, t('auth:signUp')).waitFor();
  await getField(page, t('auth:email')).fill(createEmail());
  await getField(page, t('auth:password')).fill(TEST_PASSWORD);
  await captureScreen('sign-up');
  await getButton(page, t('auth:signUp')).click();

  const code = await takeMailedCode(context);
  await captureScreen('verify-email');
  await getField(page, t('auth:code.label')).fill(code);
}

async function captureStepsBeforeHome({ page, t, captureScreen }: ScenarioContext): Promise<void> {
  await getField(page, t('onboarding:name.label')).fill('Sofía');
  await captureScreen('onboarding-name');

  await getButton(page, t('common:actions.continue')).click();
  await page.getByText(t('onboarding:location.title')).waitFor();
  await captureScreen('onboarding-location');

  await getButton(page, t('common:actions.continue')).click();
  await getButton(page, t('onboarding:home.save')).waitFor();
}

async function captureOnboarding(context: ScenarioContext): Promise<void> {
  const { page, t, captureScreen } = context;
  await captureStepsBeforeHome(context);
  await captureScreen('onboarding-home');

  await getButton(page, t('onboarding:home.save')).click();
  await page.getByRole('button', { name: t('onboarding:dog.skip'), disabled: false }).waitFor();
  await captureScreen('onboarding-dog');
}

async function captureNewAccount(context: ScenarioContext): Promise<void> {
  await captureSignUp(context);
  await captureOnboarding(context);
}

export const scenarios: Scenario[] = [
  {
    name: 'sign-in',
    async run({ page, t, captureScreen }) {
      await getButton(page, t('auth:signIn')).waitFor();
      await captureScreen('sign-in');

      await getField(page, t('auth:email')).fill('ana@example.com');
      await getField(page, t('auth:password')).fill('not her password');
      await getButton(page, t('auth:signIn')).click();
      await page.getByText(t('errors:wrong-credentials')).waitFor();
      await captureScreen('sign-in-error');
    },
  },
  {
    name: 'legal',
    async run({ page, t, captureScreen }) {
      await getButton(page, t('account:screens.Support')).click();
      await page.getByText(t('legal:support.title')).waitFor();
      await captureScreen('support');

      await page.reload();
      await getButton(page, t('account:screens.PrivacyPolicy')).click();
      await page.getByText(t('legal:policy.summary.title')).waitFor();
      await captureScreen('privacy-policy');
      await page.getByText(t('legal:support.deletionHint')).scrollIntoViewIfNeeded();
      await captureScreen('privacy-policy-end');
    },
  },
  {
    name: 'location-refused',
    async run(context) {
      const { page, captureScreen } = context;
      await captureSignUp(context);
      await configureSimulator(page, { permission: 'denied' });
      await captureStepsBeforeHome(context);
      await captureScreen('onboarding-home-refused');
    },
  },
  {
    name: 'code',
    async run({ page, t, captureScreen }) {
      await getField(page, t('auth:email')).fill(createEmail());
      await getButton(page, t('auth:code.request')).click();
      await getField(page, t('auth:code.label')).fill('481');
      await page.getByText('Demo mail:').waitFor();
      await captureScreen('code');
      await getButton(page, t('auth:code.submit')).click();
      await page.getByText(t('errors:incomplete-code')).waitFor();
      await captureScreen('code-error');

      await getButton(page, t('auth:terms.open')).click();
      await page.getByText(t('auth:terms.conduct.title')).waitFor();
      await captureScreen('terms');
    },
  },
  {
    name: 'password-reset',
    async run(context) {
      const { page, t, captureScreen } = context;
      await getField(page, t('auth:email')).fill(createEmail());
      await getButton(page, t('auth:reset.open')).click();
      await page.getByText(t('auth:reset.message')).waitFor();
      await captureScreen('password-reset');

      await getButton(page, t('auth:code.request')).click();
      await getField(page, t('auth:code.label')).fill(await takeMailedCode(context));
      await captureScreen('password-reset-code');
    },
  },
  {
    name: 'password-required',
    async run(context) {
      const { page, t, captureScreen } = context;
      const email = createEmail();
      await getField(page, t('auth:email')).fill(email);
      await getButton(page, t('auth:createAccount')).click();
      await getButton(page, t('auth:signUp')).waitFor();
      await getField(page, t('auth:password')).fill(TEST_PASSWORD);
      await getButton(page, t('auth:signUp')).click();
      await takeMailedCode(context);
      await getButton(page, t('auth:verify.useOtherEmail')).click();

      await getField(page, t('auth:email')).fill(email);
      await getButton(page, t('auth:code.request')).click();
      await getField(page, t('auth:code.label')).fill(await takeMailedCode(context));
      await page.getByText(t('auth:newPassword.requiredTitle')).waitFor();
      await captureScreen('password-required');
    },
  },
  {
    name: 'new-account',
    async run(context) {
      const { page, t, captureScreen } = context;
      await captureNewAccount(context);

      await getButton(page, t('onboarding:dog.add')).click();
      await getButton(page, t('common:actions.save')).waitFor();
      await captureScreen('first-dog');
      await getButton(page, t('common:actions.save')).click();
      await page.getByText(t('common:form.checkFields')).waitFor();
      await captureScreen('first-dog-invalid');

      await openScreen(page, 'Tabs', { screen: 'Profile' });
      await page.getByText(t('dogs:myDogs.emptyHint')).waitFor();
      await captureScreen('empty-profile');

      await openScreen(page, 'ChangePassword');
      await getButton(page, t('auth:code.request')).waitFor();
      await captureScreen('change-password');
      await getButton(page, t('auth:code.request')).click();
      await getField(page, t('auth:code.label')).fill(await takeMailedCode(context));
      await getField(page, t('auth:newPassword.label')).fill(randomUUID());
      await captureScreen('change-password-code');
      await getButton(page, t('auth:newPassword.submit')).click();
      await getButton(page, t('common:actions.ok')).click();

      await openScreen(page, 'DeleteAccount');
      await getButton(page, t('auth:code.requestInstead')).click();
      await takeMailedCode(context);
      await captureScreen('deletion-code');

      await page.evaluate(() => previewControls.deleteAccountOnServer());
      await page.getByText(t('auth:sessionEnded.title')).waitFor();
      await captureScreen('session-ended');
    },
  },
];
