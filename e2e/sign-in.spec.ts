// The one screen that `npm run screens` cannot open, since it is shown in place of the navigator.
import { accessFaults, cutOffTexts } from './support/app';
import { expect, test } from './support/fixtures';

const ANSWERS = {
  full: route => route.continue(),
  loading: () => {},
  failed: route => route.fulfill({ status: 500 }),
};

for (const locale of ['en-GB', 'uk-UA']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('sign-in is whole and accessible while it loads and when it fails', async ({ page }) => {
      for (const [state, answer] of Object.entries(ANSWERS)) {
        await page.route('**/api/server', answer);
        await page.goto('/');
        await expect(page.getByRole(state === 'failed' ? 'alert' : 'main')).toBeVisible();
        for (const width of [320, 390, 1280]) {
          await page.setViewportSize({ width, height: 844 });
          expect(await cutOffTexts(page)).toEqual([]);
        }
        expect(await accessFaults(page)).toEqual([]);
      }
    });
  });
}
