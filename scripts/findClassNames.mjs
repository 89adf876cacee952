import { parseSync, traverse } from '@babel/core';

const CLASS_PROP_PATTERN = /^className$|ClassName$/;
const CLASS_CONSTANT_PATTERN = /_CLASS(ES)?$/;

/**
 * Returns the strings that can become part of `node`'s value. Conditions,
 * comparisons and object keys are skipped, because they are not class names.
 */
function collectStrings(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [{ text: node.value, line: node.loc.start.line }];
    case 'TemplateElement':
      return [{ text: node.value.cooked, line: node.loc.start.line }];
    case 'TemplateLiteral':
      return [...node.quasis, ...node.expressions].flatMap(collectStrings);
    case 'JSXExpressionContainer':
      return collectStrings(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(collectStrings);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(collectStrings);
    case 'BinaryExpression':
      return node.operator === '+'
        ? [node.left, node.right].flatMap(collectStrings)
        : [];
    case 'ArrayExpression':
      return node.elements.flatMap(collectStrings);
    case 'ObjectExpression':
      return node.properties.flatMap(property =>
        collectStrings(property.value),
      );
    case 'CallExpression':
      return [node.callee.object, ...node.arguments].flatMap(collectStrings);
    default:
      return [];
  }
}

/**
 * Returns `{ className, line }` for each class in `sourceText`: in attributes,
 * properties, defaults and variables named `className` or `*ClassName`, and in
 * constants named `*_CLASS` or `*_CLASSES`.
 */
export function findClassNames(sourceText) {
  const strings = [];

  function visitBinding(name = '', valueNode) {
    if (CLASS_PROP_PATTERN.test(name) || CLASS_CONSTANT_PATTERN.test(name)) {
      strings.push(...collectStrings(valueNode));
    }
  }

  const syntaxTree = parseSync(sourceText, {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(syntaxTree, {
    JSXAttribute: ({ node }) => visitBinding(node.name.name, node.value),
    ObjectProperty: ({ node }) => visitBinding(node.key.name, node.value),
    AssignmentPattern: ({ node }) => visitBinding(node.left.name, node.right),
    VariableDeclarator: ({ node }) => visitBinding(node.id.name, node.init),
  });

  return strings.flatMap(({ text, line }) =>
    (text.match(/\S+/g) ?? []).map(className => ({ className, line })),
  );
}
