import { describeIssue } from '@chanjang/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useLocale } from '@/lib/i18n/useLocale';

/** Returns a form that validates with `schema` in the current locale. `handleSubmit` receives the parsed output. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const locale = useLocale();
  const errorMap: z.core.$ZodErrorMap = (issue) => describeIssue(issue, locale);

  return useForm<Input, unknown, Output>({ defaultValues, resolver: zodResolver(schema, { error: errorMap }) });
}
