import fc from 'fast-check';

export function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true });
}
