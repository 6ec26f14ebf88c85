import { parseCode } from './signInCode';

it.each([
  ['a code with a space', '123 456', undefined, '123456'],
  ['a seventh digit', '1234567', undefined, '123456'],
  ['a correction of a refused code', '00000', '000000', '00000'],
  ['a digit after a refused code', '0000001', '000000', '1'],
  ['a paste after a refused code', '000000123 456', '000000', '123456'],
])('reads %s', (_description, text, refusedCode, expectedCode) => {
  expect(parseCode(text, refusedCode)).toBe(expectedCode);
});
