import { createUniqueName } from '../../src/domain/text/createUniqueName';

describe('createUniqueName', () => {
  it('appends the first unused number', () => {
    expect(createUniqueName('Chod', ['chod', 'Chod 2'])).toBe('Chod 3');
  });

  it('stays within 80 characters', () => {
    const name = 'a'.repeat(80);
    expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(78)} 2`);
  });
});
