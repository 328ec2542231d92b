import { score } from '../shared';

export default () => score('law', '--only', 'totals,iban');
