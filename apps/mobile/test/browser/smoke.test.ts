import { DEMO_PASSWORD, demoEmails } from '@workforce/server/dev/demo/demoGroup';
import { afterAll, expect, it } from 'vitest';
import { startDevEnvironment } from './devEnvironment';
import { launchBrowser, openPhone } from './phoneBrowser';

const ROSTER = 'Nombre,Salario diario,Fecha de ingreso\nXimena Muñoz Peña,$900.00,01/06/2024\n';

const environment = await startDevEnvironment();
afterAll(environment.stop);
const browser = await launchBrowser();
afterAll(() => browser.close());

async function enterMailedCode(phone, email) {
  await phone.fillField('Code', await environment.waitForCode(email));
  await phone.pressButton('Continue');
  await phone.fillField('Your name', 'Ana');
  await phone.fillField('Password', 'a long password');
}

async function signUpWithCompany() {
  const phone = await openPhone(browser, environment.previewUrl);
  await phone.pressText('Create account');
  await phone.fillField('E-mail', 'ana@example.com');
  await phone.pressButton('Send code');
  await enterMailedCode(phone, 'ana@example.com');
  await phone.pressButton('Create account');
  await phone.pressButton('Create company');
  await phone.fillField('Company name', 'Aceros');
  await phone.fillField('Tax ID (RFC)', 'EKU9003173C9');
  await phone.fillField('Employer registration', 'Y5412345108');
  await phone.pressButton('Save');
  await phone.pressText('Aceros');
  return phone;
}

async function signInToDemo(email) {
  const phone = await openPhone(browser, environment.previewUrl);
  await phone.signIn({ email, password: DEMO_PASSWORD }, 'Autopartes Sierra Madre');
  return phone;
}

it('lets a new user sign up and import a roster', async () => {
  const phone = await signUpWithCompany();
  phone.page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER) }),
  );

  await phone.pressText('Add your employees');
  await phone.pressButton('Import a spreadsheet');
  await phone.pressButton('Choose file');
  await phone.pressButton('Import 1 employee');

  await expect.poll(() => phone.getText('1 employee was added.').isVisible()).toBe(true);
});

it("changes the owner's Home when an employee checks in", async () => {
  const owner = await signInToDemo(demoEmails.owner);
  const employee = await signInToDemo(demoEmails.employee);
  const getCheckedInCount = async () =>
    parseInt(
      await owner.page
        .getByText(/of \d+ checked in/)
        .first()
        .textContent(),
    );
  const initialCount = await getCheckedInCount();

  await employee.pressButton('Use my location');
  await employee.pressButton('Check in');

  await expect.poll(getCheckedInCount).toBe(initialCount + 1);
});

it("opens an employee's payslip as a PDF", async () => {
  const phone = await signInToDemo(demoEmails.employee);

  await phone.pressTab('Payslips');
  await phone.pressText(/^Payday/);
  await phone.pressButton('View PDF');

  const response = await fetch(await phone.page.locator('iframe').getAttribute('src'));
  expect(await response.text()).toMatch(/^%PDF/);
});
