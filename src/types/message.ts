/** src/i18n fills this in with the English strings, so that every layer gets typed keys without importing it. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Vocabulary {}

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Paths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string ? WithoutPlural<Key> : `${Key}.${Paths<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = Paths<Vocabulary>;
export type MessageValues = Readonly<Record<string, string | number>>;

/** Something to tell the user, before it is put into a language. */
export interface Message {
  key: MessageKey;
  values?: MessageValues;
}

export type Translate = (key: MessageKey, values?: MessageValues) => string;

/** A request that the books turn down, with the reason and, where one is at fault, the form field. */
export class Refusal extends Error {
  readonly reason: Message;
  readonly field: string | undefined;

  constructor(key: MessageKey, values?: MessageValues, options: { field?: string; cause?: unknown } = {}) {
    super(key, { cause: options.cause });
    this.name = 'Refusal';
    this.reason = { key, values };
    this.field = options.field;
  }
}

/** zod and react-hook-form carry a fault as one string, so a message travels through them as JSON. */
export const fault = (key: MessageKey, values?: MessageValues): string => JSON.stringify({ key, values });

/** The inverse of `fault`. Text that zod wrote itself is passed on inside a general message. */
export const readFault = (text: string): Message =>
  text.startsWith('{"key"')
    ? (JSON.parse(text) as Message)
    : { key: 'faults.invalid', values: { detail: text } };

/** What to tell the user about anything thrown. */
export const reasonFor = (error: unknown): Message =>
  error instanceof Refusal
    ? error.reason
    : {
        key: 'faults.unexpected',
        values: { detail: error instanceof Error ? error.message : String(error) },
      };
