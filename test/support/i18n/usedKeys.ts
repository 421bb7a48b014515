import path from 'node:path';
import ts from 'typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Creates a program of the shipped app. Its tsconfig.json excludes tests. */
export function createAppProgram(): ts.Program {
  const configPath = path.join(PROJECT_DIRECTORY, 'tsconfig.json');
  const configFile = ts.readJsonConfigFile(configPath, file => ts.sys.readFile(file));
  const config = ts.parseJsonSourceFileConfigFileContent(configFile, ts.sys, PROJECT_DIRECTORY);
  return ts.createProgram(config.fileNames, config.options);
}

/** Creates a program whose only file contains `sourceText`. */
export function createSnippetProgram(sourceText: string): ts.Program {
  const options: ts.CompilerOptions = { strict: true, noLib: true, types: [] };
  return ts.createProgram(['snippet.ts'], options, {
    ...ts.createCompilerHost(options),
    getSourceFile: fileName => ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest),
  });
}

function isTranslationCall(node: ts.Node): node is ts.CallExpression {
  if (!ts.isCallExpression(node)) {
    return false;
  }
  const { expression } = node;
  const callee = ts.isPropertyAccessExpression(expression) ? expression.name : expression;
  return ts.isIdentifier(callee) && callee.text === 't';
}

/** Returns every string that `expression` can evaluate to, according to its type. */
function listPossibleValues(expression: ts.Expression, checker: ts.TypeChecker): string[] {
  if (ts.isStringLiteralLike(expression)) {
    return [expression.text];
  }
  if (ts.isTemplateExpression(expression)) {
    let prefixes = [expression.head.text];
    for (const span of expression.templateSpans) {
      const values = listPossibleValues(span.expression, checker);
      prefixes = prefixes.flatMap(prefix =>
        values.map(value => prefix + value + span.literal.text),
      );
    }
    return prefixes;
  }
  const type = checker.getTypeAtLocation(expression);
  return (type.isUnion() ? type.types : [type]).map(member => {
    if (!member.isStringLiteral()) {
      const { fileName } = expression.getSourceFile();
      throw new Error(`${fileName}: "${expression.getText()}" is not a union of string literals`);
    }
    return member.value;
  });
}

/** Returns every key that a call of `t` or `i18n.t` in `program` can receive. */
export function collectUsedKeys(program: ts.Program): Set<string> {
  const checker = program.getTypeChecker();
  const keys: string[] = [];

  function visitNode(node: ts.Node): void {
    if (isTranslationCall(node) && node.arguments[0]) {
      keys.push(...listPossibleValues(node.arguments[0], checker));
    }
    ts.forEachChild(node, visitNode);
  }

  program
    .getSourceFiles()
    .filter(file => program.getRootFileNames().includes(file.fileName))
    .forEach(visitNode);
  return new Set(keys);
}
