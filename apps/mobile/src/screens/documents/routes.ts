import Banknote from 'lucide-react-native/icons/banknote';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import type { ScreenArea } from '../../navigation/screen-area';

declare module '../../navigation/screen-area' {
  interface Screens {
    Documents: { status?: string } | undefined;
    NewDocument: { type?: string; customerId?: string } | undefined;
    Document: { id: string };
    DocumentPdf: { id: string };
    Series: undefined;
  }
}

export const documentsScreens: ScreenArea = {
  screens: {
    Documents: {
      path: '/documents',
      load: () => import('./DocumentsScreen'),
      tab: { label: 'documents:title', icon: FileText, order: 20 },
    },
    NewDocument: {
      path: '/documents/new',
      load: () => import('./NewDocumentScreen'),
      form: true,
      needs: 'write',
      offline: true,
    },
    Document: { path: '/documents/:id', load: () => import('./DocumentScreen'), offline: true },
    DocumentPdf: { path: '/documents/:id/pdf', load: () => import('./PdfScreen') },
    Series: { path: '/settings/series', load: () => import('./SeriesScreen'), needs: 'manage' },
  },
  add: [
    { label: 'documents:add.invoice', icon: FileText, link: '/documents/new', order: 10 },
    {
      label: 'documents:add.quote',
      icon: FilePen,
      tone: 'neutral',
      link: '/documents/new?type=quote',
      order: 20,
    },
    {
      label: 'documents:add.advance',
      icon: FileClock,
      tone: 'warning',
      link: '/documents/new?type=advance',
      order: 30,
    },
    {
      label: 'documents:add.cashReceipt',
      icon: Banknote,
      tone: 'good',
      link: '/documents/new?type=cashReceipt',
      order: 40,
    },
  ],
  settings: [
    {
      group: 'documents',
      label: 'documents:series.title',
      icon: Hash,
      link: '/settings/series',
      needs: 'manage',
      order: 30,
    },
  ],
};
