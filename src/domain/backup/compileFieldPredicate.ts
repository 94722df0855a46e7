import type { SchemaDescription } from 'yup';

import { isTimestamp } from '../time/timestamp';

type Predicate = (value: unknown) => boolean;
type TestDescription = SchemaDescription['tests'][number];

/**
 * Compiles a field's description into a predicate that is true only for values that the field
 * accepts. It supports the fields that differ in every row: ids, timestamps and numbers. A false
 * result means that yup has to decide.
 */
export function compileFieldPredicate({
  type,
  tests,
  oneOf,
  notOneOf,
}: SchemaDescription): Predicate {
  if (tests.length === 0 || oneOf.length > 0 || notOneOf.length > 0) return () => false;
  const predicates = tests.map((test) => compileTest(type, test));
  return (value) => predicates.every((predicate) => predicate(value));
}

function compileTest(type: string, { name, params }: TestDescription): Predicate {
  switch (`${type}.${name}`) {
    case 'string.required':
      return (value) => typeof value === 'string' && value !== '';
    case 'string.timestamp':
      return (value) => typeof value === 'string' && isTimestamp(value);
    case 'number.min':
      return (value) => typeof value === 'number' && value >= Number(params?.min);
    case 'number.max':
      return (value) => typeof value === 'number' && value <= Number(params?.max);
    case 'number.integer':
      return Number.isInteger;
    default:
      return () => false;
  }
}
