/**
 * Opens `path` in the preview and waits for the first screen. `query` takes `case` (`empty` or
 * `sample`), `state`, `paper`, `language` and `fontScale`. `prepare` runs in the page, before the
 * app launches, with the fake services as its argument.
 */
export async function openPreview(page, path, { prepare = undefined, ...query } = {}) {
  // Otherwise the development server reloads the page whenever a file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  if (prepare) await page.addInitScript(`window.prepareFakeServices = ${prepare}`);
  const separator = path.includes('?') ? '&' : '?';
  await page.goto(`${path}${separator}${new URLSearchParams({ today: '2027-01-11', ...query })}`);
  await page.waitForFunction(() => window.fakeServices?.splashScreen.isVisible === false, null, {
    timeout: 120_000,
  });
}
