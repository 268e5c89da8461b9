import type { LucideIcon } from 'lucide-react-native';

/** One choice of a ChipGroup, SegmentedControl or Select. */
export type Option<Value extends string> = { value: Value; label: string; count?: number };

export type Action = { label: string; onPress: () => void; icon?: LucideIcon };
