import { expect, test as baseTest } from '@playwright/test';

import { addMember } from './support/api';
import {
  chooseFile,
  fillField,
  getText,
  openApp,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from './support/app';
import { createCameraPhoto, measureImage } from './support/photos';
import {
  buildPdf,
  createAssignedTask,
  createStaffedWorkspace,
  openTask,
  TASK_TITLE,
} from './support/tasks';

// `openNewPage()` opens a page with storage of its own, like another user's phone.
const test = baseTest.extend({
  openNewPage: async ({ browser }, provide) => {
    const pages = [];
    await provide(async () => {
      pages.push(await browser.newPage());
      return pages.at(-1);
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

const STARTED_TASK = { proofRequired: true, statuses: ['in_progress'] };

const expectSyncedStatus = async (page, status) => {
  await expect(page.getByRole('img', { name: `Status: ${status}` })).toBeVisible();
  await expect(getText(page, 'Pending')).toBeHidden();
};

const pressSubmit = page => pressButton(page, 'Submit', { exact: true });

const submitPhoto = async (page, name) => {
  await pressButton(page, 'Submit proof');
  await chooseFile(page, 'Take photo', await createCameraPhoto(page, name));
  await page.getByRole('button', { name: `Remove ${name}` }).waitFor();
  await pressSubmit(page);
};

const rejectTask = async (page, reason) => {
  await pressButton(page, 'Reject', { exact: true });
  await fillField(page, 'Reason', reason);
  await pressButton(page, 'Reject and send back');
};

test('proof is required before submitting', async ({ page, request }) => {
  const { employee, task } = await createAssignedTask(request, STARTED_TASK);
  await openTask(page, employee.email);
  await pressButton(page, 'Submit proof');

  await pressSubmit(page);
  await expect(getText(page, 'This task needs proof')).toBeVisible();
  expect((await employee.get(`/tasks/${task.id}`)).status).toBe('in_progress');

  await chooseFile(page, 'Choose photo', await createCameraPhoto(page));
  await page.getByRole('button', { name: 'Remove shelf.jpg' }).waitFor();
  await pressSubmit(page);
  await expectSyncedStatus(page, 'Submitted');
  expect((await employee.get(`/tasks/${task.id}`)).status).toBe('submitted');
});

test('a camera photo is stored at 1600 px', async ({ page, request }) => {
  const { employee, task } = await createAssignedTask(request, STARTED_TASK);
  await openTask(page, employee.email);

  await submitPhoto(page, 'shelf.jpg');

  await expectSyncedStatus(page, 'Submitted');
  const [{ id }] = (await employee.get(`/tasks/${task.id}`)).events.at(-1).attachments;
  expect(await measureImage(page, await employee.get(`/attachments/${id}`))).toEqual([1600, 1200]);
});

test('proof shows its progress on a slow connection', async ({ page, request }) => {
  const { employee } = await createAssignedTask(request, STARTED_TASK);
  await openTask(page, employee.email);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });

  await submitPhoto(page, 'shelf.jpg');

  await expect(page.getByRole('progressbar', { name: /^Uploading [1-9]\d?%/ })).toBeVisible();
});

test('a rejection needs a reason', async ({ page, openNewPage, request }) => {
  const { manager, employee, task } = await createAssignedTask(request, {
    statuses: ['in_progress', 'submitted'],
  });
  await openTask(page, manager.email);

  await rejectTask(page, '');
  await expect(getText(page, 'Give a reason')).toBeVisible();
  expect((await manager.get(`/tasks/${task.id}`)).status).toBe('submitted');

  await fillField(page, 'Reason', 'The poster is hidden');
  await pressButton(page, 'Reject and send back');
  await expectSyncedStatus(page, 'Rejected');

  const employeePage = await openNewPage();
  await openTask(employeePage, employee.email);
  await expect(employeePage.getByRole('alert')).toContainText('The poster is hidden');
});

test('a 5 MB PDF is refused and not uploaded', async ({ page, request }) => {
  const { employee } = await createAssignedTask(request, STARTED_TASK);
  const postedUrls = [];
  await openTask(page, employee.email);
  await pressButton(page, 'Submit proof');
  page.on('request', sent => sent.method() === 'POST' && postedUrls.push(sent.url()));

  await chooseFile(page, 'Choose file', buildPdf(5 * 1024 * 1024));
  await expect(getText(page, 'report.pdf is 5 MB. The limit is 700 KB.')).toBeVisible();

  await pressSubmit(page);
  await expect(getText(page, 'This task needs proof')).toBeVisible();
  expect(postedUrls).toEqual([]);
});

test('a 716,800-byte PDF reaches the reviewer’s share sheet', async ({
  page,
  openNewPage,
  request,
}) => {
  const { manager, employee } = await createAssignedTask(request, STARTED_TASK);
  await openTask(page, employee.email);
  await pressButton(page, 'Submit proof');
  await chooseFile(page, 'Choose file', buildPdf(716_800));
  await getText(page, 'report.pdf').waitFor();
  await pressSubmit(page);
  await expectSyncedStatus(page, 'Submitted');

  const managerPage = await openNewPage();
  await openTask(managerPage, manager.email);
  await pressButton(managerPage, 'report.pdf');

  await expect
    .poll(() => managerPage.evaluate(() => window.sharedFiles))
    .toMatchObject([{ name: 'report.pdf', sizeBytes: 716_800 }]);
});

test('a task started and submitted offline arrives on reconnect', async ({ page, request }) => {
  const { employee, task } = await createAssignedTask(request, { proofRequired: true });
  await openApp(page, employee.email);
  await openTab(page, 'Tasks');
  await getText(page, TASK_TITLE).waitFor();
  await page.context().setOffline(true);

  await pressButton(page, TASK_TITLE);
  await pressButton(page, 'Start task');
  await submitPhoto(page, 'shelf.jpg');
  await getText(page, 'Submitted by you').waitFor();
  await expect(getText(page, 'Pending')).toBeVisible();
  await page.context().setOffline(false);

  await expectSyncedStatus(page, 'Submitted');
  expect((await employee.get(`/tasks/${task.id}`)).status).toBe('submitted');
});

test('three users: assign, start, submit, reject, resubmit, approve', async ({
  page: repPage,
  openNewPage,
  request,
}) => {
  const { manager, employee } = await createStaffedWorkspace(request);
  const rep = await addMember(request, manager, { name: 'Tom Whitfield', role: 'rep' });
  const employeePage = await openNewPage();
  const managerPage = await openNewPage();

  await test.step('the rep assigns it', async () => {
    await openApp(repPage, rep.email);
    await openTab(repPage, 'Tasks');
    await pressButton(repPage, 'New task');
    await fillField(repPage, 'Title', TASK_TITLE);
    await selectOption(repPage, 'Chain', 'North Line');
    await pressButton(repPage, 'Stores:');
    await repPage.getByRole('checkbox', { name: 'Store 12' }).click();
    await pressButton(repPage, 'Done');
    await selectOption(repPage, 'Assignee', 'Sam Ellis');
    await pickDate(repPage, 'Due date', '2099-03-01');
    await pressButton(repPage, 'Create task');
    await pressButton(repPage, TASK_TITLE);
    await expectSyncedStatus(repPage, 'New');
  });

  await test.step('the employee starts it and submits a photo', async () => {
    await openTask(employeePage, employee.email);
    await pressButton(employeePage, 'Start task');
    await submitPhoto(employeePage, 'first.jpg');
    await expectSyncedStatus(employeePage, 'Submitted');
  });

  await test.step('the manager rejects it', async () => {
    await openTask(managerPage, manager.email);
    await managerPage.getByRole('button', { name: 'Open photo first.jpg' }).waitFor();
    await rejectTask(managerPage, 'The poster is hidden');
  });

  await test.step('the employee sees why, and resubmits', async () => {
    await expect(employeePage.getByRole('alert').first()).toContainText('The poster is hidden');
    await pressButton(employeePage, 'Start again');
    await submitPhoto(employeePage, 'second.jpg');
  });

  await test.step('the rep approves it', async () => {
    await repPage.getByRole('button', { name: 'Open photo second.jpg' }).waitFor();
    await pressButton(repPage, 'Approve');
  });

  await expect(getText(employeePage, 'Approved by Tom Whitfield')).toBeVisible();
  await expectSyncedStatus(managerPage, 'Approved');
});

['Pacific/Tongatapu', 'Pacific/Pago_Pago'].forEach(timezoneId =>
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a picked 1 March stays 1 March', async ({ page, request }) => {
      const { manager, task } = await createAssignedTask(request);
      await openTask(page, manager.email);
      await pressButton(page, 'More actions');
      await pressButton(page, 'Edit task');

      await pickDate(page, 'Due date', '2099-03-01');
      await pressButton(page, 'Save');

      await expect(getText(page, 'Due 1 Mar 2099')).toBeVisible();
      expect((await manager.get(`/tasks/${task.id}`)).dueDate).toBe('2099-03-01');
    });
  })
);
