import { parseSync, traverse } from '@babel/core';

const CLASS_BINDING_PATTERN = /^className$|Class(Name)?$|_CLASS(ES)?$/;

/**
 * Returns the strings that can become part of `node`'s value. Conditions,
 * comparisons and object keys are skipped, because they are not class names.
 */
function collectStrings(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateElement':
      return [node.value.cooked];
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
 * Returns `{ classNames, line }` for each attribute, property, default and variable
 * in `sourceText` that is named `className`, `*ClassName`, `*Class`, `*_CLASS` or `*_CLASSES`.
 */
export function findClassLists(sourceText) {
  const classLists = [];

  function visitBinding(name = '', valueNode) {
    if (valueNode && CLASS_BINDING_PATTERN.test(name)) {
      classLists.push({
        classNames: collectStrings(valueNode).join(' ').match(/\S+/g) ?? [],
        line: valueNode.loc.start.line,
      });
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

  return classLists;
}
