import { accountantRoutes } from '@haler/contract/accountant';
import { handle, type Area } from '../../platform';
import { listClientDeadlines, listClientDocuments, listClientLetters } from './across-clients';
import { listClients } from './clients';

export const accountantArea: Area = {
  handlers: [
    handle(accountantRoutes.clients, listClients),
    handle(accountantRoutes.documents, listClientDocuments),
    handle(accountantRoutes.letters, listClientLetters),
    handle(accountantRoutes.deadlines, listClientDeadlines),
  ],
};
