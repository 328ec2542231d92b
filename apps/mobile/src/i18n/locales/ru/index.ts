import accountant from './accountant.json';
import assistant from './assistant.json';
import auth from './auth.json';
import bank from './bank.json';
import bot from './bot.json';
import channels from './channels.json';
import closing from './closing.json';
import common from './common.json';
import companies from './companies.json';
import customers from './customers.json';
import dataBox from './data-box.json';
import delivery from './delivery.json';
import documents from './documents.json';
import expenses from './expenses.json';
import exports from './exports.json';
import imports from './imports.json';
import ledger from './ledger.json';
import members from './members.json';
import mileage from './mileage.json';
import orders from './orders.json';
import overview from './overview.json';
import payroll from './payroll.json';
import plans from './plans.json';
import recurring from './recurring.json';
import register from './register.json';
import salesRecords from './sales-records.json';
import settings from './settings.json';
import stock from './stock.json';
import taxes from './taxes.json';
import terms from './terms.json';

export default {
  accountant,
  assistant,
  auth,
  bank,
  bot,
  channels,
  closing,
  common,
  companies,
  customers,
  dataBox,
  delivery,
  documents,
  expenses,
  exports,
  imports,
  ledger,
  members,
  mileage,
  orders,
  overview,
  payroll,
  plans,
  recurring,
  register,
  salesRecords,
  settings,
  stock,
  taxes,
  terms,
};
