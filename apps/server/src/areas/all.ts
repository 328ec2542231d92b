import type { Area } from '../platform';
import { accountArea } from './account/area';
import { filesArea } from './files/area';
import { ratesArea } from './rates/area';
import { todosArea } from './todos/area';

export const AREAS: readonly Area[] = [accountArea, filesArea, ratesArea, todosArea];
