import type { MessageKey, Translate } from '../types/message';
import { DEFAULT_RULES } from './rules/defaults';

/** A class that the user added is known by its name, and the Act's own classes are translated. */
export const assetClassName = (id: string, t: Translate): string =>
  Object.hasOwn(DEFAULT_RULES.assetClasses, id)
    ? t(`assets.classes.${id}` as MessageKey)
    : id.replaceAll('_', ' ');
