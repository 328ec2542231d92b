import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

export interface Question {
  title: string;
  message?: string;
  /** The button that agrees, named for what it does. */
  action: string;
  /** "Cancel" unless given; null leaves it out. */
  cancel?: string | null;
  destructive?: boolean;
}

interface Host {
  ask: (question: Question, answer: (agreed: boolean) => void) => void;
  showError?: (message: string) => void;
}

// An open sheet covers the app's own dialogs and toasts, so the topmost layer shows them.
const hosts: Host[] = [];

export function addFeedbackHost(host: Host) {
  hosts.push(host);
  return () => void hosts.splice(hosts.indexOf(host), 1);
}

export const confirm = (question: Question) =>
  new Promise<boolean>(answer => hosts.at(-1)?.ask(question, answer));

function show(type: 'success' | 'info' | 'error', text1: string) {
  Toast.show({ type, text1, visibilityTime: Math.max(3000, text1.length * 70) });
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text1);
}

export const toast = {
  success: (message: string) => show('success', message),
  info: (message: string) => show('info', message),
  error(message: string) {
    const inSheet = hosts.at(-1)?.showError;
    if (inSheet) inSheet(message);
    else show('error', message);
  },
};
