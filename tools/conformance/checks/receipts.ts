import { score, shared } from '../shared';

export default async function checkReceipts() {
  await score('receipt', shared('reference/exchange/receipts-made/expected.json'), '--min', '0.9');
  await score('receipt', shared('reference/exchange/receipts/expected.json'), '--min', '0.7');
}
