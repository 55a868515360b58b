export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Chooses a `YYYY-MM-DD` date or an `HH:mm` time in the field named `label`. */
export async function pickValue(page, label, value, doneLabel = 'Done') {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel(`${label} picker`).fill(value);
  await pressButton(page, doneLabel);
}
