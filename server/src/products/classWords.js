/** The words of an element's class and id, whatever their case convention: `oldPrice` gives `old price`. */
export const getClassWords = ({ attribs }) =>
  `${attribs.class ?? ''} ${attribs.id ?? ''}`.replace(/[^a-zA-Z]+|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase();
