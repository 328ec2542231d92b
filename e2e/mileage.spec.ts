import { randomUUID } from 'node:crypto';
import { mileageRoutes } from '@haler/contract/mileage';
import { accessFaults, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance 9: with location denied, GPS is hidden and a trip is entered by hand', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions([]);
  await openApp(page, await server.owner({ plan: 'pro' }), '/mileage');
  await button(page, 'Add a vehicle').click();
  await field(page, 'Number plate (SPZ)').fill('1BZ 4821');
  await field(page, 'Litres or kWh per 100 km').fill('6');
  await page.getByRole('radio', { name: /actual expenses/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Location is not allowed/)).toBeVisible();
  await expect(button(page, 'Start a trip with GPS')).toHaveCount(0);

  await button(page, 'Enter a trip by hand').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-03-02');
  await field(page, 'From').fill('Brno');
  await field(page, 'To').fill('prag');
  await button(page, 'Praha').click();
  await expect(field(page, 'Distance in km')).toHaveValue('229');
  await expect(page.getByText(/^An estimate/)).toBeVisible();
  await field(page, 'Distance in km').fill('200');
  await field(page, 'Purpose').fill('Trade fair');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Brno – Praha/ })).toContainText(/1,596.40/);

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  await page.getByText('CSV', { exact: true }).click();
  expect((await download).suggestedFilename()).toBe('kniha-jizd-2026-03.csv');
});

test('a GPS trip survives a restart and is stopped with no connection', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.owner({ plan: 'pro' });
  const car = {
    plate: '1BZ 4821',
    kind: 'car',
    fuel: 'diesel',
    consumption: '5',
    ownership: 'private',
    claimant: 'soleTrader',
  };
  await owner.call(mileageRoutes.saveVehicle, { params: { vehicleId: randomUUID() }, body: car });
  const moveTo = metres =>
    context.setGeolocation({ latitude: 49.195 + metres / 111_195, longitude: 16.608, accuracy: 5 });
  // A step counts only once enough time has passed for a car to make it, so each is repeated.
  const driveTo = (metres, shown) =>
    expect(async () => {
      await moveTo(metres + Math.random());
      await expect(page.getByTestId('recorded')).toHaveText(shown, { timeout: 300 });
    }).toPass();
  await context.grantPermissions(['geolocation']);
  await moveTo(0);
  await openApp(page, owner, '/mileage');
  await button(page, 'Start a trip with GPS').click();
  await expect(page.getByText(/^Keep this page open/)).toBeVisible();
  await driveTo(80, '0.1 km');
  await page.reload();
  await expect(page.getByTestId('recorded')).toHaveText('0.1 km');
  await context.setOffline(true);
  await driveTo(170, '0.2 km');
  await button(page, 'Stop the trip').click();
  await context.setOffline(false);
  await button(page, 'Check and save').click();
  await expect(field(page, 'To')).toHaveValue('Brno');
  await field(page, 'Purpose').fill('Post office');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Brno – Brno/ })).toContainText('0.2 km');
  await expect(button(page, 'Start a trip with GPS')).toBeVisible();
});
