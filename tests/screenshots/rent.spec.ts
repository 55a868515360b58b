import { pressButton } from '../support/pageInteractions';
import { captureScreen } from './captureScreen';

const SAMPLE = { path: '/rent', case: 'sample' };

captureScreen('rent-empty', { path: '/rent', case: 'empty' });

captureScreen('rent', { ...SAMPLE, isFullHeight: true });

captureScreen('rent-suggestion', { ...SAMPLE, today: '2027-02-03', isMain: true });

captureScreen('rent-form-errors', {
  path: '/rent/entry',
  case: 'empty',
  act: (page, t) => pressButton(page, t('rent.form.save')),
});

captureScreen('rent-form', {
  ...SAMPLE,
  isMain: true,
  isFullHeight: true,
  act: (page, t) => page.getByRole('button', { name: t('rent.kinds.refused') }).click(),
});

for (const [name, labelKey] of [
  ['rent-form-methods', 'rent.form.method'],
  ['rent-form-receipts', 'rent.receipt.label'],
] as const) {
  captureScreen(name, {
    ...SAMPLE,
    path: '/rent/entry',
    isFullHeight: true,
    async act(page, t) {
      await page.getByRole('radio', { name: t('rent.form.kinds.paid') }).click();
      await page.getByRole('button', { name: t(labelKey) }).click();
    },
  });
}
