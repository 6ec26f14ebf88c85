import { uniq } from 'es-toolkit';

const TYPED_FIELDS = [
  'title',
  'name',
  'label',
  'babyName',
  'displayName',
  'note',
  'welcome',
  'birthMessage',
  'deliveryDetails',
  'paymentInstructions',
];

/** The change in the user's words, such as "Add “Cot”". `t` is bound to the `sync` namespace. */
export function getChangeTitle(t, { type, subjectName, fields }) {
  if (subjectName === null && type !== 'updateAccount') return t('changes.unnamed');
  return t(`changes.${type}`, { name: subjectName, context: fields.status });
}

export const getDependantTitles = (t, { dependants }) =>
  uniq(dependants.map((mutation) => getChangeTitle(t, mutation)));

/** The texts that the user typed and that the title does not show, so that they can be copied before a discard. */
export function getTypedTexts({ fields, subjectName }) {
  return TYPED_FIELDS.filter((name) => fields[name] && fields[name] !== subjectName).map((name) => ({
    name,
    text: fields[name],
  }));
}
