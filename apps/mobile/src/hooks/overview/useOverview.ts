import { overviewRoutes } from '@haler/contract/overview';
import { todoRoutes } from '@haler/contract/todos';
import { useApiQuery } from '../common/useApiQuery';

export const useOverview = () => useApiQuery(overviewRoutes.get);

export const useTodos = () => useApiQuery(todoRoutes.list);
