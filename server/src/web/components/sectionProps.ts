import type { MenuView } from '../menuView';
import type { FormValues } from '../orderForm/formValues';
import type { FormErrors } from './errorAttributes';

export type FormSectionProps = { menu: MenuView; values: FormValues; errors: FormErrors };
