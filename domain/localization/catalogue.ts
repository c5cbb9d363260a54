import {de} from './de';
import {en} from './en';
import {es} from './es';
import {fr} from './fr';
import type {Language} from './localeSettings';

/** The keys of the English catalogue, with any text. */
export type Catalogue = Translation<typeof en>;

export const CATALOGUES: Record<Language, Catalogue> = {en, fr, de, es};

/** A path such as `common.action.save`, without a plural suffix. */
export type TextKey = keyof ParameterNamesByKey;

/** A key whose text has no parameters, for tables of keys. */
export type PlainTextKey = {
  [Key in TextKey]: [ParameterNamesByKey[Key]] extends [never] ? Key : never;
}[TextKey];

/** The arguments of `t` after `Key`. A union of keys needs the parameters of all its members. */
export type TextArguments<Key extends TextKey> = [
  ParameterNamesByKey[Key],
] extends [never]
  ? []
  : [
      parameters: {
        [Name in ParameterNamesByKey[Key]]: Name extends 'count'
          ? number
          : string | number;
      },
    ];

type Translation<Group> = {
  [Name in keyof Group]: Group[Name] extends string
    ? string
    : Translation<Group[Name]>;
};

// One flat table that the compiler builds once. i18next's own types parse the key at each call.
type ParameterNamesByKey = {
  [Entry in GroupEntry<typeof en, ''> as Entry['key']]: Entry['parameterName'];
};

type GroupEntry<Group, Prefix extends string> = {
  [Name in keyof Group & string]: Group[Name] extends string
    ? TextEntry<`${Prefix}${Name}`, Group[Name]>
    : GroupEntry<Group[Name], `${Prefix}${Name}.`>;
}[keyof Group & string];

type TextEntry<Path, Text> =
  Path extends `${infer Key}_${'zero' | 'one' | 'other'}`
    ? {key: Key; parameterName: 'count' | ParameterName<Text>}
    : {key: Path; parameterName: ParameterName<Text>};

type ParameterName<Text> =
  Text extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | ParameterName<Rest>
    : never;
