import type { Area } from '../platform';
import { accountArea } from './account/area';
import { accountantArea } from './accountant/area';
import { appLinksArea } from './app-links/area';
import { assistantArea } from './assistant/area';
import { bankArea } from './bank/area';
import { botArea } from './bot/area';
import { cardsArea } from './cards/area';
import { channelsArea } from './channels/area';
import { closingArea } from './closing/area';
import { companiesArea } from './companies/area';
import { customersArea } from './customers/area';
import { dataBoxArea } from './data-box/area';
import { deliveryArea } from './delivery/area';
import { documentsArea } from './documents/area';
import { expensesArea } from './expenses/area';
import { exportsArea } from './exports/area';
import { filesArea } from './files/area';
import { importsArea } from './imports/area';
import { ledgerArea } from './ledger/area';
import { mailboxArea } from './mailbox/area';
import { membersArea } from './members/area';
import { mileageArea } from './mileage/area';
import { operationsArea } from './operations/area';
import { ordersArea } from './orders/area';
import { overviewArea } from './overview/area';
import { payrollArea } from './payroll/area';
import { plansArea } from './plans/area';
import { ratesArea } from './rates/area';
import { recurringArea } from './recurring/area';
import { registerArea } from './register/area';
import { salesRecordsArea } from './sales-records/area';
import { sentencesArea } from './sentences/area';
import { stockArea } from './stock/area';
import { taxesArea } from './taxes/area';
import { todosArea } from './todos/area';

export const AREAS: readonly Area[] = [
  accountArea,
  accountantArea,
  appLinksArea,
  assistantArea,
  bankArea,
  botArea,
  cardsArea,
  channelsArea,
  closingArea,
  companiesArea,
  customersArea,
  dataBoxArea,
  deliveryArea,
  documentsArea,
  expensesArea,
  exportsArea,
  filesArea,
  importsArea,
  ledgerArea,
  mailboxArea,
  membersArea,
  mileageArea,
  operationsArea,
  ordersArea,
  overviewArea,
  payrollArea,
  plansArea,
  ratesArea,
  recurringArea,
  registerArea,
  salesRecordsArea,
  sentencesArea,
  stockArea,
  taxesArea,
  todosArea,
];
