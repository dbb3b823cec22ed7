import { matchIngredient, resolveIngredient } from '../matchIngredient';
import { memoizeByText } from '../memoize';
import { TRACE_MARKER } from './cleanLabelText';
import { translateLabelItem } from './translateLabelItem';

export type LabelNode = { text: string; percent?: number; isTrace: boolean; children: LabelNode[] };

type Cursor = { parts: string[]; index: number; unclosedBracketCount: number };

/** Deeper brackets are read as separators, which bounds the recursion. */
const MAX_DEPTH = 6;
/** Splits a text into items at even indexes, which may be empty, and delimiters at odd indexes. */
const DELIMITER_PATTERN = new RegExp(`([(),;:!${TRACE_MARKER}]|\\.(?!\\d)) ?`);
const CONTINUATION_PATTERN = /^(?:oils?|fats?|powder|flour|extract)$/;
const PERCENT_PATTERN =
  /(\d{1,3}(?:\.\d{1,3})?) ?%(?! ?(?:milk ?fat|fat\b|lean|reduced|low ?fat|less|acidity|cacao|cocoa solids))/;

function createNode(text: string, isTrace: boolean): LabelNode {
  // Without a JIT, an object literal that nests another literal is much slower to create.
  const children: LabelNode[] = [];
  const node: LabelNode = { text, percent: undefined, isTrace, children };
  const match = text.includes('%') ? PERCENT_PATTERN.exec(text) : null;
  if (match) {
    const percent = Number(match[1]);
    node.text = text.replace(match[0], ' ').replace(/ {2,}/g, ' ').trim();
    // "100% corn flour" claims purity, and says nothing of the share.
    if (percent > 0 && percent < 100) node.percent = percent;
  }
  return node;
}

function attachBracket(owner: LabelNode, nodes: LabelNode[]): void {
  nodes.forEach((node) => {
    if ((node.text === '' || node.text === 'min' || node.text === 'minimum') && node.children.length === 0) {
      owner.percent ??= node.percent;
      owner.isTrace ||= node.isTrace && nodes.length === 1;
    } else {
      owner.children.push(node);
    }
  });
}

/** A heading that names an additive class governs one item; any other heading opens a section ("Filling:"). */
const isSectionHeading = memoizeByText((text) => {
  const group = matchIngredient(translateLabelItem(text) ?? text).ingredient?.group;
  return group !== 'additive' && group !== 'fat' && group !== 'seasoning';
});

function isAdjectiveWithRemark({ text, children }: LabelNode): boolean {
  return children.length === 1 && !matchIngredient(text).ingredient && !resolveIngredient(children[0]!.text);
}

/** Tells whether a lost closing bracket belongs before `delimiter`: at a full stop, or after the note on an additive. */
function isImpliedBracketEnd(delimiter: string, owner: LabelNode): boolean {
  return delimiter === '.' || (delimiter === ',' && matchIngredient(owner.text).ingredient?.group === 'additive');
}

function parseList(cursor: Cursor, depth: number, isInheritedTrace: boolean, owner?: LabelNode): LabelNode[] {
  const rootNodes: LabelNode[] = [];
  let siblings = rootNodes;
  let isTrace = isInheritedTrace;
  let classHeading: LabelNode | undefined;
  let lastNode: LabelNode | undefined;
  let previousDelimiter: string | undefined;

  const { parts } = cursor;
  while (cursor.index < parts.length) {
    const isItem = cursor.index % 2 === 0;
    const part = parts[cursor.index++]!;
    if (isItem) {
      const text = part.trim();
      if (text === '') continue;
      const node = createNode(text, isTrace);
      const followsBracket = previousDelimiter === '(';
      // "Cream (milk) 28%" and "vegetable (palm) oil" continue after the bracket.
      if (lastNode && (node.text === '' || (followsBracket && CONTINUATION_PATTERN.test(node.text)))) {
        lastNode.text = `${lastNode.text} ${node.text}`.trim();
        lastNode.percent ??= node.percent;
      } else {
        // In "filtered (Texas) water" the bracket qualifies an adjective.
        if (lastNode && followsBracket && isAdjectiveWithRemark(lastNode)) lastNode.children = [];
        (classHeading?.children ?? siblings).push((lastNode = node));
      }
      classHeading = previousDelimiter = undefined;
      continue;
    }
    if (cursor.unclosedBracketCount > 0 && owner && isImpliedBracketEnd(part, owner)) {
      cursor.unclosedBracketCount--;
      cursor.index--;
      break;
    }
    if (part === ')' && depth > 0) break;
    if (part === '(' && depth < MAX_DEPTH) {
      const nodes = parseList(cursor, depth + 1, isTrace, lastNode);
      if (lastNode) attachBracket(lastNode, nodes);
      else for (const node of nodes) siblings.push(node);
    } else if (part === TRACE_MARKER) {
      isTrace = true;
      lastNode = undefined;
    } else if (part === ':' && lastNode && lastNode === siblings[siblings.length - 1]) {
      if (!isSectionHeading(lastNode.text)) {
        classHeading = lastNode;
      } else if (lastNode.children.length === 0) {
        rootNodes.push(siblings.pop()!);
        siblings = lastNode.children;
        isTrace = lastNode.isTrace = isInheritedTrace;
      }
    }
    previousDelimiter = part;
  }
  if (previousDelimiter === TRACE_MARKER && rootNodes.length === 0) rootNodes.push(createNode('', true));
  return rootNodes;
}

function countOccurrences(text: string, symbol: string): number {
  let count = 0;
  for (let index = text.indexOf(symbol); index >= 0; index = text.indexOf(symbol, index + 1)) count++;
  return count;
}

/** Parses the output of `cleanLabelText` into nested items. Unbalanced brackets are tolerated. */
export function parseLabelTree(cleanText: string): LabelNode[] {
  const unclosedBracketCount = countOccurrences(cleanText, '(') - countOccurrences(cleanText, ')');
  return parseList({ parts: cleanText.split(DELIMITER_PATTERN), index: 0, unclosedBracketCount }, 0, false);
}
