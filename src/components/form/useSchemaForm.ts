import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form checked by `schema`. Saving hands over the values as typed, since services parse them themselves. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  start: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: start,
    shouldFocusError: false,
  });
}
