import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/constants/colors';

/** A row of Today's list of what needs action. */
export type Task = {
  key: string;
  icon: LucideIcon;
  tone: Tone;
  label: string;
  hint?: string;
  value?: string;
  onPress: () => void;
};
