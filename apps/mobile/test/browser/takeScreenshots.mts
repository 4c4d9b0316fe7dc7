// Writes the README's screenshots, from the demo data.
import { fileURLToPath } from 'node:url';
import { DEMO_PASSWORD, demoEmails } from '@workforce/server/dev/demo/demoGroup';
import { startDevEnvironment } from './devEnvironment';
import { launchBrowser, openPhone } from './phoneBrowser';

const OUTPUT_DIRECTORY = new URL('../../../../docs/screenshots/', import.meta.url);
const TRANSITION_DELAY_MS = 1000;

async function saveScreenshot({ page }, name) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)),
    // Hides the dev panel.
    style: 'details { display: none }',
  });
}

async function takeScreenshots(browser, previewUrl) {
  const companyName = 'Autopartes Sierra Madre';

  const owner = await openPhone(browser, previewUrl);
  await owner.signIn({ email: demoEmails.owner, password: DEMO_PASSWORD }, companyName);
  await saveScreenshot(owner, 'home');
  await owner.pressTab('Attendance');
  await saveScreenshot(owner, 'attendance');
  await owner.pressTab('More');
  await owner.pressText('Finance');
  await saveScreenshot(owner, 'finance');
  await owner.pressButton('Back');
  await owner.pressText('Recruitment');
  await saveScreenshot(owner, 'recruitment');

  const employee = await openPhone(browser, previewUrl, { locale: 'es-MX', colorScheme: 'dark' });
  await employee.signIn({ email: demoEmails.employee, password: DEMO_PASSWORD }, companyName);
  await employee.pressTab('Recibos');
  await employee.pressText(/^\$/);
  await saveScreenshot(employee, 'payslip');
}

const browser = await launchBrowser();
const environment = await startDevEnvironment();
try {
  await takeScreenshots(browser, environment.previewUrl);
} finally {
  await browser.close();
  await environment.stop();
}
