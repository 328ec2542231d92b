import auth from './auth.json';
import bank from './bank.json';
import bot from './bot.json';
import channels from './channels.json';
import common from './common.json';
import companies from './companies.json';
import customers from './customers.json';
import dataBox from './data-box.json';
import delivery from './delivery.json';
import documents from './documents.json';
import expenses from './expenses.json';
import mileage from './mileage.json';
import overview from './overview.json';
import recurring from './recurring.json';
import register from './register.json';
import salesRecords from './sales-records.json';
import settings from './settings.json';
import taxes from './taxes.json';
import terms from './terms.json';

export default {
  auth,
  bank,
  bot,
  channels,
  common,
  companies,
  customers,
  dataBox,
  delivery,
  documents,
  expenses,
  mileage,
  overview,
  recurring,
  register,
  salesRecords,
  settings,
  taxes,
  terms,
};
