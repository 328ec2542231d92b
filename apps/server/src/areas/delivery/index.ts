export { publicLink } from './public-link';
export { proposeMail } from './propose';
export { remindAll } from './reminders';
export { remindCustomer, sendDocument } from './send';
