import type { Page } from '@playwright/test';

export async function openTab(page: Page, name: 'Inbox' | 'Dashboards' | 'More') {
  await page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
}

export async function goBack(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Requires a tab screen. */
export async function openProject(page: Page, name = 'Operations') {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Projects/ }).click();
  await page.getByRole('button', { name }).click();
}

export async function chooseProjectOption(
  page: Page,
  name: 'Edit project' | 'Members' | 'Workflow' | 'Archive',
) {
  await page.getByRole('button', { name: 'Project options' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
