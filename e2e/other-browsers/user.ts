import {expect} from '@playwright/test';
import {Key, type WebDriver, type WebElement} from 'selenium-webdriver';

const WAIT = {timeout: 60_000, intervals: [200]};
const PRESSABLE = 'button, [role=button], [role=tab], [role=radio]';

/** Runs in the page. Screens underneath stay there, and what is in front comes last. */
function findInPage(selector: string, name: string) {
  const nameOf = (element: HTMLElement) =>
    (element.getAttribute('aria-label') ?? element.innerText)
      .replace(/\p{Private_Use}/gu, '')
      .trim();
  const shown = [...document.querySelectorAll<HTMLElement>(selector)].filter(
    element =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true], [aria-disabled=true], [inert]'),
  );
  return (
    shown.findLast(element => nameOf(element) === name) ??
    shown.findLast(
      element =>
        name.endsWith('…') && nameOf(element).includes(name.slice(0, -1)),
    )
  );
}

/** Acts by accessible names. A name that ends in "…" may be part of a longer one. */
export function userOf(driver: () => WebDriver, serverUrl: string) {
  const using = (
    selector: string,
    name: string,
    act: (element: WebElement) => unknown,
  ) =>
    expect(async () => {
      const element = await driver().executeScript<WebElement>(
        findInPage,
        selector,
        name,
      );
      expect(element, `"${name}" is shown`).toBeTruthy();
      const place = await element.getRect();
      await driver().sleep(100);
      expect(await element.getRect(), 'it has come to rest').toEqual(place);
      await act(element);
    }).toPass(WAIT);

  return {
    open: (path: string) => driver().get(serverUrl + path),
    waitUntilInstalled: () =>
      expect
        .poll(
          () =>
            driver().executeScript(
              'return navigator.serviceWorker.controller?.state',
            ),
          WAIT,
        )
        .toBe('activated'),
    async press(...names: string[]) {
      for (const name of names)
        await using(PRESSABLE, name, element => element.click());
    },
    type: (name: string, text: string) =>
      using('input', name, async element => {
        await element.click();
        await driver().executeScript('arguments[0].select()', element);
        await element.sendKeys(text.replace('\n', Key.ENTER));
      }),
    sees: (text: string) => using('#root, #root *', `${text}…`, () => {}),
  };
}
