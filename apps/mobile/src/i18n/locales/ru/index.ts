import auth from './auth.json';
import common from './common.json';
import expenses from './expenses.json';
import overview from './overview.json';
import settings from './settings.json';
import terms from './terms.json';

export default {
  auth,
  common,
  expenses,
  overview,
  settings,
  terms,
};
