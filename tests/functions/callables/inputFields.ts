import {z} from 'zod';
import {callables} from '../../../domain/callables';
import {CALLABLE_NAMES} from '../../support/builders/validRequests';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

interface InputField {
  /** Starts with the callable's name, as in `submitRideEvent.event.kind`. */
  path: string;
  schema: JsonSchema;
}

/** Every field of every callable's input, at any depth and in any union member. */
export const INPUT_FIELDS = CALLABLE_NAMES.flatMap(name =>
  listFields(name, z.toJSONSchema(callables[name].input, {io: 'input'})),
);

export const ID_FIELDS = INPUT_FIELDS.filter(({path}) =>
  /(\.id|Id|Ids\[\])$/.test(path),
);

function listFields(path: string, schema: JsonSchema | boolean): InputField[] {
  if (typeof schema === 'boolean') {
    return [{path, schema: {}}];
  }
  const members = schema.anyOf ?? schema.oneOf;
  if (members) {
    return members
      .filter(member => member.type !== 'null')
      .flatMap(member => listFields(path, member));
  }
  return [
    {path, schema},
    ...Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
      listFields(`${path}.${key}`, property),
    ),
    ...[schema.items ?? []]
      .flat()
      .flatMap(item => listFields(`${path}[]`, item)),
  ];
}
