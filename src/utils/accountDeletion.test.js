import { isConfirmationWord } from './accountDeletion';

it.each(['DELETE', 'delete', 'Supprimer', ' SUPPRIMER '])('accepts %j as the confirmation', (text) => {
  expect(isConfirmationWord(text)).toBe(true);
});

it.each(['', 'DELET', 'do not delete'])('rejects %j as the confirmation', (text) => {
  expect(isConfirmationWord(text)).toBe(false);
});
