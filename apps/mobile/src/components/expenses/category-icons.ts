import type { ExpenseCategory } from '@haler/core/expenses';
import AppWindow from 'lucide-react-native/icons/app-window';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import Fuel from 'lucide-react-native/icons/fuel';
import Laptop from 'lucide-react-native/icons/laptop';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Icon } from '../../types/icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, Icon> = {
  goods: Package,
  equipment: Laptop,
  office: Paperclip,
  software: AppWindow,
  phone: Smartphone,
  rent: Building2,
  car: Fuel,
  travel: TrainFront,
  meals: Utensils,
  marketing: Megaphone,
  services: Briefcase,
  fees: Shield,
  other: ReceiptText,
};
