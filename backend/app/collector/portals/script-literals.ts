// Portals put a page's state in a script. It is parsed to a syntax tree, and nothing of it is run.
import { parse, type AnyNode } from 'acorn';
import { JsonNode, parseJson } from './json-node.ts';

/** Anything that would have to be run, such as a call or `undefined`, has no value. */
function valueOf(node: AnyNode | null | undefined): unknown {
  switch (node?.type) {
    case 'Literal':
      return node.regex ? undefined : node.value;
    case 'ArrayExpression':
      return node.elements.map(valueOf);
    case 'ObjectExpression':
      return Object.fromEntries(
        node.properties.flatMap((entry) =>
          entry.type === 'Property' ? [[nameOf(entry.key), valueOf(entry.value)]] : [],
        ),
      );
    case 'UnaryExpression': {
      const operand = valueOf(node.argument);
      if (typeof operand !== 'number') return undefined;
      // Minifiers write true as !0.
      return node.operator === '-' ? -operand : node.operator === '!' ? !operand : undefined;
    }
    case 'LogicalExpression':
      return valueOf(node.left);
    case 'CallExpression': {
      const method = node.callee.type === 'MemberExpression' && nameOf(node.callee.property);
      const argument = valueOf(node.arguments[0]);
      if (method === 'concat') return argument;
      return method === 'parse' && typeof argument === 'string'
        ? parseJson(argument).value
        : undefined;
    }
    default:
      return undefined;
  }
}

function nameOf(node: AnyNode): string {
  if (node.type === 'MemberExpression') return nameOf(node.property);
  return node.type === 'Identifier' ? node.name : node.type === 'Literal' ? String(node.value) : '';
}

function assignmentsIn(statement: AnyNode): [target: AnyNode, value?: AnyNode | null][] {
  if (statement.type === 'VariableDeclaration') {
    return statement.declarations.map(({ id, init }) => [id, init]);
  }
  if (statement.type === 'ExpressionStatement') return assignmentsIn(statement.expression);
  if (statement.type === 'SequenceExpression') return statement.expressions.flatMap(assignmentsIn);
  return statement.type === 'AssignmentExpression' ? [[statement.left, statement.right]] : [];
}

function assignedIn(script: string, name: string): JsonNode[] {
  try {
    return parse(script, { ecmaVersion: 'latest' })
      .body.flatMap(assignmentsIn)
      .filter(([target]) => nameOf(target) === name)
      .map(([, value]) => new JsonNode(valueOf(value)));
  } catch (error) {
    // A RangeError is nesting that the stack cannot hold.
    if (error instanceof SyntaxError || error instanceof RangeError) return [];
    throw error;
  }
}

/** What the scripts assign to `name`, which may be a variable or a property of anything. */
export function assignedTo(name: string, scripts: { text: string }[]): JsonNode[] {
  return scripts.flatMap(({ text }) => (text.includes(name) ? assignedIn(text, name) : []));
}
