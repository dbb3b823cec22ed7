import { matchIngredient, resolveIngredient } from '../matchIngredient';
import { TRACE_MARKER } from './cleanLabelText';
import { translateLabelItem } from './translateLabelItem';

export type LabelNode = { text: string; percent?: number; isTrace: boolean; children: LabelNode[] };

type Cursor = { parts: string[]; index: number };

/** Deeper brackets are read as separators, which bounds the recursion. */
const MAX_DEPTH = 6;
const DELIMITERS = `(),;:!.${TRACE_MARKER}`;
const DELIMITER_PATTERN = new RegExp(`([(),;:!${TRACE_MARKER}]|\\.(?!\\d))`);
const PERCENT_PATTERN =
  /(\d{1,3}(?:\.\d{1,3})?) ?%(?! ?(?:milk ?fat|fat\b|lean|reduced|low ?fat|less|acidity|cacao|cocoa solids))/;

function createNode(rawText: string, isTrace: boolean): LabelNode {
  const match = rawText.includes('%') ? PERCENT_PATTERN.exec(rawText) : null;
  const text = (match ? rawText.replace(match[0], ' ').replace(/ {2,}/g, ' ') : rawText).trim();
  const percent = Number(match?.[1]);
  // "100% corn flour" claims purity, and says nothing of the share.
  return { text, percent: percent > 0 && percent < 100 ? percent : undefined, isTrace, children: [] };
}

function attachBracket(owner: LabelNode, nodes: LabelNode[]): void {
  for (const node of nodes) {
    if (/^(?:min|minimum)?$/.test(node.text) && node.children.length === 0) {
      owner.percent ??= node.percent;
      owner.isTrace ||= node.isTrace && nodes.length === 1;
    } else {
      owner.children.push(node);
    }
  }
}

/** A heading that names an additive class governs one item; any other heading opens a section ("Filling:"). */
function isSectionHeading(node: LabelNode): boolean {
  const group = matchIngredient(translateLabelItem(node.text) ?? node.text).ingredient?.group;
  return group !== 'additive' && group !== 'fat' && group !== 'seasoning';
}

function isAdjectiveWithRemark({ text, children }: LabelNode): boolean {
  return children.length === 1 && !matchIngredient(text).ingredient && !resolveIngredient(children[0]!.text);
}

function parseList(cursor: Cursor, depth: number, isInheritedTrace: boolean): LabelNode[] {
  const rootNodes: LabelNode[] = [];
  let siblings = rootNodes;
  let isTrace = isInheritedTrace;
  let classHeading: LabelNode | undefined;
  let lastNode: LabelNode | undefined;
  let previousPart = '';

  while (cursor.index < cursor.parts.length) {
    const part = cursor.parts[cursor.index++]!.trim();
    if (part === '') continue;
    if (part === ')' && depth > 0) break;
    if (part === '(' && depth < MAX_DEPTH) {
      const nodes = parseList(cursor, depth + 1, isTrace);
      if (lastNode) attachBracket(lastNode, nodes);
      else nodes.forEach((node) => siblings.push(node));
    } else if (part === TRACE_MARKER) {
      isTrace = true;
      lastNode = undefined;
    } else if (part === ':' && lastNode && lastNode === siblings[siblings.length - 1]) {
      if (!isSectionHeading(lastNode)) {
        classHeading = lastNode;
      } else if (lastNode.children.length === 0) {
        rootNodes.push(siblings.pop()!);
        siblings = lastNode.children;
        isTrace = lastNode.isTrace = isInheritedTrace;
      }
    } else if (part.length > 1 || !DELIMITERS.includes(part)) {
      const node = createNode(part, isTrace);
      const followsBracket = previousPart === '(';
      // "Cream (milk) 28%" and "vegetable (palm) oil" continue after the bracket.
      if (
        lastNode &&
        (node.text === '' || (followsBracket && /^(?:oils?|fats?|powder|flour|extract)$/.test(node.text)))
      ) {
        lastNode.text = `${lastNode.text} ${node.text}`.trim();
        lastNode.percent ??= node.percent;
      } else {
        // In "filtered (Texas) water" the bracket qualifies an adjective.
        if (lastNode && followsBracket && isAdjectiveWithRemark(lastNode)) lastNode.children = [];
        (classHeading?.children ?? siblings).push((lastNode = node));
      }
      classHeading = undefined;
    }
    previousPart = part;
  }
  if (previousPart === TRACE_MARKER && rootNodes.length === 0) rootNodes.push(createNode('', true));
  return rootNodes;
}

/** Parses the output of `cleanLabelText` into nested items. Unbalanced brackets are tolerated. */
export function parseLabelTree(cleanText: string): LabelNode[] {
  return parseList({ parts: cleanText.split(DELIMITER_PATTERN), index: 0 }, 0, false);
}
