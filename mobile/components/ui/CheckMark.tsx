import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

type CheckMarkProps = { isChecked: boolean };

/** The box of a Checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-[7px] border-[1.5px]',
        isChecked ? 'border-primary-dark bg-primary-dark' : 'border-placeholder bg-card',
      )}
    >
      {isChecked && <Icon icon={Check} size={16} color="white" strokeWidth={3} />}
    </View>
  );
}
