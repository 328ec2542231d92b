import { score } from '../shared';

export default () => score('sentence');
