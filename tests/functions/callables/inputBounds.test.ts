import {ID_FIELDS, INPUT_FIELDS, type JsonSchema} from './inputFields';

/** True for an anchored pattern without the quantifiers `*`, `+` and `{n,}`. */
function isPatternBounded(pattern = ''): boolean {
  const operators = pattern.replace(/\\.|\[[^\]]*\]/g, '');
  return /^\^.*\$$/.test(operators) && !/[*+]|,\}/.test(operators);
}

/** False for an unlisted type too, such as that of `z.unknown()`. */
function isSchemaBounded(schema: JsonSchema): boolean {
  if (schema.enum || schema.const !== undefined) {
    return true;
  }
  switch (schema.type) {
    case 'string':
      return schema.maxLength !== undefined || isPatternBounded(schema.pattern);
    case 'number':
    case 'integer':
      return (
        (schema.minimum ?? schema.exclusiveMinimum) !== undefined &&
        (schema.maximum ?? schema.exclusiveMaximum) !== undefined
      );
    case 'array':
      return schema.maxItems !== undefined;
    case 'object':
      return !schema.additionalProperties;
    default:
      return schema.type === 'boolean';
  }
}

it('bounds every string, number, array and object of every input', () => {
  const unboundedFields = INPUT_FIELDS.filter(
    ({schema}) => !isSchemaBounded(schema),
  );

  expect(unboundedFields.map(({path}) => path)).toEqual([]);
});

it.each(['a/b', '.', '..', '__name__', ''])(
  'refuses %j in every id field',
  id => {
    const acceptingFields = ID_FIELDS.filter(({schema}) =>
      new RegExp(schema.pattern ?? '').test(id),
    );

    expect(acceptingFields.map(({path}) => path)).toEqual([]);
  },
);
