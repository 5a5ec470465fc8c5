import { createInstance } from 'i18next';

import { getTranslator } from '../../server/src/i18n/translator';
import { fillFields, findButton, setAppVisibility, tapButton, tapTab, waitUntilIdle } from '../support/actions';
import { anonymous, getEmails, PASSWORD } from '../support/api';
import { setSchoolTime } from '../support/attendance';
import { STRINGS_BY_LANGUAGE } from '../support/scenes';

/** The phones of one school, by role in `pages`. Each keeps its app running, and so its cache, for the whole week. */
export async function createWeekContext(openApp, language) {
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: { ...STRINGS_BY_LANGUAGE[language] } } },
    interpolation: { escapeValue: false },
  });
  const pages = {};
  let currentTime;

  async function openPhone(role, path = '/') {
    const page = await openApp(null, null, { locale: `${language}-ZA` });
    await page.clock.install({ time: currentTime });
    await page.goto(path);
    pages[role] = page;
    return page;
  }

  async function openTab(page, name) {
    const backButton = findButton(page, t('common.back'));
    while (await backButton.isVisible()) await backButton.click();
    await tapTab(page.getByRole('tablist').last(), name);
  }

  return {
    t,
    translateServerText: getTranslator(language),
    pages,
    openPhone,
    openTab,

    /** Keeps every app in the background until `time`, then runs the server's jobs and shows the apps again. */
    async advanceTime(date, time) {
      currentTime = new Date(`${date}T${time}:00+02:00`);
      for (const page of Object.values(pages)) {
        await waitUntilIdle(page);
        await setAppVisibility(page, 'hidden');
      }
      await setSchoolTime(time, date);
      await anonymous.post('/dev/jobs/run');
      for (const page of Object.values(pages)) {
        await page.clock.setSystemTime(currentTime);
        await setAppVisibility(page, 'visible');
      }
    },

    async acceptInvite(role, address) {
      const [email] = await getEmails(address);
      const page = await openPhone(role, email.text.match(/http\S+/)[0]);
      await page.getByRole('link').first().click();
      await fillFields(page, { [t('auth.password')]: PASSWORD });
      await tapButton(page, t('auth.joinSchool'));
      await findButton(page, t('account.title')).waitFor();
    },

    async openMenuItem(page, name) {
      await openTab(page, t('tabs.more'));
      await tapButton(page, name);
    },

    async startNewAction(page, name) {
      await openTab(page, t('tabs.new'));
      await tapButton(page.getByRole('dialog'), name);
    },

    /** Captures `screenshots/week/<language>/<name>.png`. */
    async capturePage(page, name) {
      await waitUntilIdle(page);
      await page.screenshot({ path: `screenshots/week/${language}/${name}.png` });
    },
  };
}
