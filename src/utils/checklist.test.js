import { createI18n } from '../locales/createI18n';
import { formatRemainingEntries, getChecklistProgress, getChecklistRows } from './checklist';

const ENTRIES = [
  { id: 'bibs', category: 'feeding', label: 'Bavoirs', done: false },
  { id: 'cot', category: 'nursery', label: 'Berceau', done: true },
  { id: 'lamp', category: 'nursery', label: 'Veilleuse', done: false },
  { id: 'bath', category: 'care', label: 'Baignoire', done: true },
];

it('counts done entries overall and per category', () => {
  const { doneCount, totalCount, categories } = getChecklistProgress(ENTRIES);

  expect({ doneCount, totalCount }).toEqual({ doneCount: 2, totalCount: 4 });
  expect(categories.slice(0, 2)).toEqual([
    { category: 'nursery', doneCount: 1, totalCount: 2 },
    { category: 'hospital_bag', doneCount: 0, totalCount: 0 },
  ]);
});

it('lists the entries of expanded categories only', () => {
  const keys = getChecklistRows(ENTRIES, ['nursery']).map((row) => row.key);

  expect(keys.join(' ')).toBe('nursery cot lamp add-nursery hospital_bag equipment clothing care feeding');
});

it('omits done entries and complete categories from the message', () => {
  const [, ...paragraphs] = formatRemainingEntries(createI18n('fr').t, ENTRIES).split('\n\n');

  expect(paragraphs).toEqual(['Chambre\n• Veilleuse', 'Repas\n• Bavoirs']);
});
