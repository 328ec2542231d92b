export { proposeMail } from './propose';
export { remindAll } from './reminders';
export { remindCustomer, sendDocument } from './send';
