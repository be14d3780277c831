import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Namespace } from '@/i18n/resources';

type Translate = TFunction<['common', ...Namespace[]]>;

/** The actions of sign-in and onboarding, in the language of `t`. */
export function createOnboardingDriver(page: Page, t: Translate) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const chooseOption = (name: string) => page.getByRole('radio', { name }).click();
  const pressContinue = () => getButton(t('onboarding:continue')).click();

  async function requestCode(email: string) {
    await getButton(t('auth:welcome.email')).click();
    await page.getByRole('textbox', { name: t('auth:email.label') }).fill(email);
    await getButton(t('auth:email.submit')).click();
  }

  async function enterCode(code: string) {
    await page.getByRole('textbox', { name: t('auth:code.label') }).fill(code);
  }

  async function fillLevelStep(name = 'Ana Ruiz') {
    await page.getByRole('textbox', { name: t('onboarding:name.label') }).fill(name);
    await chooseOption(t('player:levelLabel', { level: 'C' }));
  }

  async function fillStyleStep() {
    await chooseOption(t('player:styles.aggressive_baseliner'));
    await chooseOption(t('player:sides.right'));
  }

  async function fillAvailabilityStep() {
    await page.getByRole('checkbox', { name: t('player:slots.eve', { weekday: t('player:weekdays.tue') }) }).click();
    await page.getByRole('checkbox', { name: t('player:slots.am', { weekday: t('player:weekdays.sat') }) }).click();
  }

  /** Answers the first three steps: level C, a baseliner on the right, Tuesday evening and Saturday morning. */
  async function openClubsStep() {
    for (const fillStep of [fillLevelStep, fillStyleStep, fillAvailabilityStep]) {
      await fillStep();
      await pressContinue();
    }
  }

  async function searchClubs(text: string) {
    await page.getByRole('searchbox').fill(text);
  }

  async function finishWithClub(clubName: string) {
    await searchClubs(clubName);
    await page.getByRole('checkbox', { name: clubName }).click();
    await getButton(t('onboarding:finish')).click();
  }

  async function fillClubForm(name: string, city: string) {
    await page.getByRole('textbox', { name: t('onboarding:addClub.name') }).fill(name);
    await page.getByRole('textbox', { name: t('onboarding:addClub.city') }).fill(city);
  }

  return {
    getButton,
    chooseOption,
    pressContinue,
    requestCode,
    enterCode,
    fillLevelStep,
    fillStyleStep,
    fillAvailabilityStep,
    openClubsStep,
    searchClubs,
    finishWithClub,
    fillClubForm,
  };
}
