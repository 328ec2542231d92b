import { readFile } from 'node:fs/promises';
import { readShoptetOrders } from '@haler/formats/orders';

export default async function orders(path: string) {
  const read = await readShoptetOrders(await readFile(path));
  if (read.missing.length > 0)
    throw new Error(`These columns are missing: ${read.missing.join(', ')}`);
  return { orders: read.orders };
}
