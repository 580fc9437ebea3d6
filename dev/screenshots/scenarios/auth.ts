import { randomUUID } from 'node:crypto';
import { getButton, getField } from '../../../tests/support/browser/locators';
import { openScreen } from '../../../tests/support/browser/preview-page';
import { TEST_PASSWORD } from '../../seed/logins';
import type { Scenario, ScenarioContext } from '../scenario';

async function captureSignUp({ page, t, captureScreen }: ScenarioContext): Promise<void> {
  await getButton(page, t('auth:createAccount')).click();
  await getButton(page, t('auth:signUp')).waitFor();
  await getField(page, t('auth:email')).fill(`sofia-${randomUUID().slice(0, 8)}@example.com`);
  await getField(page, t('auth:password')).fill(TEST_PASSWORD);
  await captureScreen('sign-up');
  await getButton(page, t('auth:signUp')).click();
}

async function captureOnboarding({ page, t, captureScreen }: ScenarioContext): Promise<void> {
  await getField(page, t('onboarding:name.label')).fill('Sofía');
  await captureScreen('onboarding-name');

  await getButton(page, t('common:actions.continue')).click();
  await getButton(page, t('onboarding:location.allow')).waitFor();
  await captureScreen('onboarding-location');

  await getButton(page, t('onboarding:location.allow')).click();
  await getButton(page, t('onboarding:home.save')).waitFor();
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
    name: 'code',
    async run({ page, t, captureScreen }) {
      await getField(page, t('auth:email')).fill(`sofia-${randomUUID().slice(0, 4)}@example.com`);
      await getButton(page, t('auth:reset.open')).click();
      await getButton(page, t('auth:reset.submit')).click();
      await page.getByText(t('auth:reset.sentTitle')).waitFor();
      await captureScreen('password-reset');

      await getButton(page, t('common:actions.back')).click();
      await getButton(page, t('auth:code.request')).click();
      await getField(page, t('auth:code.label')).fill('481');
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

      await openScreen(page, 'DeleteAccount');
      await getButton(page, t('auth:code.requestInstead')).click();
      await getField(page, t('auth:code.label')).waitFor();
      await captureScreen('deletion-code');

      await page.evaluate(() => previewControls.deleteAccountOnServer());
      await page.getByText(t('account:sessionEnded.title')).waitFor();
      await captureScreen('session-ended');

      await getButton(page, t('account:sessionEnded.action')).click();
      await getButton(page, t('auth:signIn')).waitFor();
    },
  },
];
