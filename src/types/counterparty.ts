import { z } from 'zod';
import * as field from './fields';
import { STATES } from './states';
import * as stored from './stored';

export const PARTY_KINDS = ['company', 'individual'] as const;

export const counterpartySchema = z.object({
  id: stored.id,
  name: stored.name,
  taxId: stored.name.nullable(),
  /** Null while only the name is known. */
  kind: z.enum(PARTY_KINDS).nullable(),
  resident: z.boolean(),
  address: stored.text,
  state: z.enum(STATES).nullable(),
});
export type Counterparty = z.infer<typeof counterpartySchema>;

export const counterpartyForm = z.object({
  name: field.requiredName,
  taxId: field.optionalName,
  kind: field.optionalOneOf(PARTY_KINDS),
  resident: z.boolean(),
  address: field.freeText,
  state: field.optionalOneOf(STATES),
});
export type CounterpartyInput = z.input<typeof counterpartyForm>;

/** What is known of someone who is only named on an entry. */
export const partyNamed = (id: string, name: string): Counterparty => ({
  id,
  name,
  taxId: null,
  kind: null,
  resident: true,
  address: '',
  state: null,
});
