import { chromium } from 'playwright-core';
import which from 'which';

function findChromium() {
  const commands = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = commands
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromium() });
}

/** A phone-sized tab with the preview. `options` are Playwright's context options. */
export async function openPhone(browser, previewUrl: string, options = {}) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    ...options,
  });
  await page.goto(previewUrl, { timeout: 180_000 });

  const phone = {
    page,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    pressText: (text) => phone.getText(text).click(),
    pressButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    pressTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    async signIn({ email, username, password }, companyName: string) {
      await phone.fillField(/^(E-mail|Correo), /, email ?? username);
      await phone.fillField(/^(Password|Contraseña)$/, password);
      await phone.pressButton(/^(Sign in|Iniciar sesión)$/);
      await phone.pressText(companyName);
    },
  };
  return phone;
}
