import { readFile } from 'node:fs/promises';
import { accessFaults, cutOffTexts, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

test('a sheet is mapped, imported and exported again, and an assistant gets a token', async ({
  page,
  server,
}) => {
  const owner = await server.owner({ plan: 'pro' });
  const csv = [
    'Invoice no,Date,Client,Fee',
    '2026-001,01/02/2026,Nord Corp,"1,500.00"',
    '2026-002,03/04/2026,Alfa,#REF!',
  ].join('\n');
  await openApp(page, owner, '/settings/import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles({ name: 'mine.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });

  await expect(page.getByText('Choose the columns.')).toBeVisible({ timeout: 30_000 });
  await button(page, /^Columns/).click();
  await button(page, /^Fee/).click();
  await page.getByRole('radio', { name: 'Total with VAT' }).click();
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: /day first/ }).click();
  await expect(page.getByText('“#REF!” is not a valid number')).toBeVisible();
  expect([...(await accessFaults(page)), ...(await cutOffTexts(page))]).toEqual([]);
  await button(page, 'Import 1').click();
  await expect(page.getByText('no automatic mail')).toBeVisible();
  await expect(page.getByText(/Your next invoice gets the number \d/)).toBeVisible();
  await page.goto(`${page.url()}/columns?sheet=none`);
  await expect(button(page, 'Go back')).toBeVisible();

  await page.goto(`${server.url}/expenses`);
  await button(page, 'Export').click();
  await page.getByLabel('From').fill('2026-01-01');
  const download = page.waitForEvent('download');
  await button(page, /^Documents$/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '2026-001;Invoice;01.02.2026',
  );

  await page.goto(`${server.url}/settings/assistant`);
  await page.getByLabel('Name of the token').fill('Laptop');
  await button(page, 'Make a token').click();
  await expect(page.getByText(/^haler_/)).toBeVisible();
  expect([...(await accessFaults(page)), ...(await cutOffTexts(page))]).toEqual([]);
  await button(page, 'Revoke Laptop').click();
  await button(page, /^Revoke$/).click();
  await expect(page.getByText('Token revoked')).toBeVisible();
  await expect(page.getByText(/^haler_/)).toBeHidden();
});

test('an import waits until it is told which invoice includes a paid advance', async ({
  page,
  server,
}) => {
  const csv = [
    'Number,Type,Date,Client,Total,Status',
    'Z-1,Advance,2026-03-01,Alfa,400,Paid',
    'F-1,Invoice,2026-04-01,Alfa,1000,Paid',
  ].join('\n');
  await openApp(page, await server.owner(), '/settings/import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles({ name: 'mine.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(page.getByText('includes the paid advance Z-1?')).toBeVisible({ timeout: 30_000 });
  await expect(button(page, 'Import 2')).toBeDisabled();
  expect([...(await accessFaults(page)), ...(await cutOffTexts(page))]).toEqual([]);
  await page.getByRole('radio', { name: /^F-1/ }).click();
  await page.getByRole('radio', { name: /^The whole price/ }).click();
  await button(page, 'Import 2').click();
  await expect(page.getByText('no automatic mail')).toBeVisible();
});
