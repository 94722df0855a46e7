import { rigComponentsSchema, type RigComponents } from './rigComponents';

/** Copies the component fields of a template, an entry or a pattern. An omitted one is null. */
export function pickRigComponents(source: Partial<RigComponents>): RigComponents {
  return rigComponentsSchema.cast(source, { stripUnknown: true });
}
