import type { Area } from '../platform';
import { accountArea } from './account/area';
import { filesArea } from './files/area';
import { todosArea } from './todos/area';

export const AREAS: readonly Area[] = [accountArea, filesArea, todosArea];
