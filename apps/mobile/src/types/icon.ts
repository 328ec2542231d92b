import type { LucideIcon } from 'lucide-react-native';

export type Icon = LucideIcon;
