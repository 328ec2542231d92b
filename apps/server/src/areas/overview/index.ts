export { getOverview } from './get-overview';
export { occasionalIncomeOf } from './occasional-income';
