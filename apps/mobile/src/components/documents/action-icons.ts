import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';

export const ACTION_ICONS = {
  send: Send,
  remind: BellRing,
  pay: CircleCheck,
  refund: Undo,
  writeOff: Eraser,
  toInvoice: FileText,
  toAdvance: FileClock,
  duplicate: Copy,
  credit: FileMinus,
  correct: FilePen,
  cancel: Ban,
  share: Share,
  discard: Trash,
};
export type ActionName = keyof typeof ACTION_ICONS;
