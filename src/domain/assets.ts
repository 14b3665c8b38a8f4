import type { MessageKey, Translate } from '../types/message';
import { DEFAULT_RULES } from './rules/defaults';

export const isBuiltInClass = (id: string): boolean => Object.hasOwn(DEFAULT_RULES.assetClasses, id);

export const assetClassIdOf = (name: string): string => name.replace(/ +/g, '_');

/** A class that the user added is known by its name, and the Act's own classes are translated. */
export const assetClassName = (id: string, t: Translate): string =>
  isBuiltInClass(id) ? t(`assets.classes.${id}` as MessageKey) : id.replaceAll('_', ' ');
