import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while it is mounted. */
export function KeepAwake(): null {
  // Android rejects the deactivation when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
