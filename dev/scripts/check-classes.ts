/** Fails when src/ uses a class name that works in the browser preview but not on a phone. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

const CLASS_PROP_PATTERN = /className$/i;

const stylesheet = execSync('tailwindcss --no-autoprefixer --input src/global.css', {
  env: { ...process.env, NATIVEWIND_OS: 'android' },
  stdio: 'pipe',
});
const { rules: nativeRules = {} } = cssToReactNativeRuntime(stylesheet);

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

function isClassProp(node: ts.Node): node is ts.JsxAttribute {
  return ts.isJsxAttribute(node) && CLASS_PROP_PATTERN.test(node.name.getText());
}

function isClassConstant(node: ts.Node): boolean {
  return ts.isVariableDeclaration(node) && /classes$/i.test(node.name.getText());
}

/** Excludes the strings that only select a class: object keys and compared values. */
function isClassList(node: ts.Node): node is ts.StringLiteral {
  if (!ts.isStringLiteral(node)) return false;
  const { parent } = node;
  if (ts.isPropertyAssignment(parent) && parent.name === node) return false;
  if (ts.isBinaryExpression(parent) && /^[=!]==$/.test(parent.operatorToken.getText())) return false;
  return (
    ts.findAncestor(node, (ancestor) => isClassProp(ancestor) || isClassConstant(ancestor)) !== undefined
  );
}

function listClassErrors(classList: ts.StringLiteral): string[] {
  return (classList.text.match(/\S+/g) ?? []).flatMap((className) => {
    const rule = nativeRules[className];
    if (!rule || rule.warnings?.length) return `${className} has no native style`;
    if (rule.variables || rule.animation || rule.container) {
      return `${className} remounts a component when it is added; use the style prop`;
    }
    return [];
  });
}

function listComponentErrors(nodes: ts.Node[]): string[] {
  const thirdPartyNames = nodes
    .filter(ts.isImportDeclaration)
    .filter(({ moduleSpecifier }) => !/^'(\.|@\/|react-native')/.test(moduleSpecifier.getText()))
    .flatMap((declaration) => listDescendants(declaration).filter(ts.isIdentifier))
    .map((identifier) => identifier.text);

  return nodes
    .filter(isClassProp)
    .map((classProp) => classProp.parent.parent.tagName.getText())
    .filter((tagName) => thirdPartyNames.includes(tagName.replace(/\..*/, '')))
    .map((tagName) => `${tagName} is a third-party component, which ignores className; use the style prop`);
}

function listFileErrors(filePath: string): string[] {
  const sourceFile = ts.createSourceFile(
    filePath,
    readFileSync(filePath, 'utf8'),
    ts.ScriptTarget.Latest,
    true,
  );
  const nodes = listDescendants(sourceFile);
  const errors = [...nodes.filter(isClassList).flatMap(listClassErrors), ...listComponentErrors(nodes)];
  return errors.map((error) => `${filePath}: ${error}`);
}

assert.deepEqual(ts.sys.readDirectory('src', ['.tsx']).flatMap(listFileErrors), []);
