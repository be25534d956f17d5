import type {Locator, Page} from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name, exact: true});

export const field = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('textbox', {name, exact: true});

/** The sheet in front. */
export const sheet = (page: Page) => page.getByRole('dialog').last();

export const inSheet = (page: Page, name: string | RegExp) =>
  button(sheet(page), name);
