export { readShoptetOrders } from './shoptet';
export { readWooOrder } from './woocommerce';
