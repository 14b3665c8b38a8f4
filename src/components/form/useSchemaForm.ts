import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

const schemas = new WeakMap<object, z.ZodType>();

/** Checks the values without telling the fields, each of which would be drawn again. */
export const passesSchema = <Values extends FieldValues>(form: UseFormReturn<Values>): boolean =>
  schemas.get(form.control)?.safeParse(form.getValues()).success === true;

/** A form checked by `schema`. Saving hands over the values as typed, since services parse them themselves. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  start: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const form = useForm<Values>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: start,
    shouldFocusError: false,
  });
  schemas.set(form.control, schema);
  return form;
}
