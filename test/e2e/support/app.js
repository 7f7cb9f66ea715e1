// Drives the app as a user does. Pages under the current one are hidden from these locators.

export const getText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true }).first();

/** Opens the app signed in as `email`. A later `page.reload()` is an app restart. */
export const openApp = async (page, email) => {
  await page.goto(`/?account=${encodeURIComponent(email)}`);
  await page.getByRole('heading').first().waitFor();
};

/** Opens the app and waits for the last request of its prefetch. */
export const openSyncedApp = async (page, email) => {
  const lastResponse = page.waitForResponse('**/api/conversations');
  await openApp(page, email);
  await lastResponse;
};

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Presses the last button whose label contains `name`, so a sheet's wins over the page's. */
export const pressButton = (page, name, options) =>
  page
    .getByRole('button', { name, ...options })
    .last()
    .click();

export const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

export const selectOption = async (page, fieldLabel, optionLabel) => {
  await pressButton(page, `${fieldLabel}:`);
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel }).first().click();
};

/** @param {string} date `YYYY-MM-DD` */
export const pickDate = async (page, fieldLabel, date, confirmLabel = 'Done') => {
  await pressButton(page, `${fieldLabel}:`);
  await page.locator('input[type=date]').fill(date);
  await pressButton(page, confirmLabel);
};

/** Presses `buttonName` and answers the file chooser with `{name, mimeType, buffer}`. */
export const chooseFile = async (page, buttonName, file) => {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
};
