/** Wraps each value in the `{ value }` object that a three ShaderMaterial expects. */
export function createUniforms(values: Record<string, number | number[]>) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
}
