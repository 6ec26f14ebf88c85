const INLINE_TAGS = new Set(
  'a abbr b bdi bdo data del em font i ins label mark s small span strike strong sub sup time u'.split(' '),
);
const NON_TEXT_TAGS = new Set(
  'head iframe noscript script select style svg template textarea title'.split(' '),
);
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;

const isRendered = ({ name, attribs }) =>
  !NON_TEXT_TAGS.has(name) && !('hidden' in attribs) && !HIDDEN_STYLE.test(attribs.style ?? '');

/**
 * Returns the rendered text below `root` as one line per block, each with the element that holds its first text.
 * A tab marks the boundary of an inline element, so that adjacent numbers do not merge.
 *
 * @param {(element: object) => boolean} [isExcluded] Skips an element with its descendants.
 * @returns {{ text: string, element: object }[]}
 */
export function getTextLines(root, isExcluded = () => false) {
  const lines = [];
  let currentLine = null;

  function visitNode(node) {
    if (node.type === 'text' && /\S/.test(node.data)) {
      const text = node.data.replace(/\s+/g, ' ').trim();
      if (currentLine) {
        currentLine.text += `\t${text}`;
      } else {
        currentLine = { text, element: node.parent };
        lines.push(currentLine);
      }
    }
    if (!node.attribs || !isRendered(node) || isExcluded(node)) return;

    const isBlock = !INLINE_TAGS.has(node.name);
    if (isBlock) currentLine = null;
    node.children.forEach(visitNode);
    if (isBlock) currentLine = null;
  }

  root.children.forEach(visitNode);
  return lines;
}

export const getRenderedText = (element) =>
  getTextLines(element)
    .map(({ text }) => text.replaceAll('\t', ' '))
    .join(' ');
