import {camelCase} from 'es-toolkit';
import typescript from 'typescript';

const {ScriptTarget, ModuleKind, JsxEmit} = typescript;
const COMPILER_OPTIONS = {target: ScriptTarget.Latest, module: ModuleKind.ESNext, jsx: JsxEmit.Preserve};

const listModuleImports = (source: string, sourcePath: string, packageName: string) => {
  const fileName = sourcePath.endsWith('.ts') ? 'module.ts' : 'module.tsx';
  // Transpiling removes the imports that are used only as types.
  const {outputText} = typescript.transpileModule(source, {fileName, compilerOptions: COMPILER_OPTIONS});
  return typescript
    .createSourceFile(fileName, outputText, ScriptTarget.Latest)
    .statements.filter(statement => typescript.isImportDeclaration(statement) && statement.moduleSpecifier.text === packageName)
    .flatMap(({importClause}) => importClause?.namedBindings?.elements ?? [])
    .map(({propertyName, name}) => (propertyName ?? name).text);
};

/** Babel compiles an import of `View` from "react-native" to `_reactNative.View`. */
const listCompiledImports = (source: string, packageName: string) =>
  Array.from(source.matchAll(new RegExp(`\\b_${camelCase(packageName)}\\.(?!default\\b)(\\w+)`, 'g')), ([, name]) => name);

/** The named exports of `packageName` that `source` reads at run time. */
export const listValueImports = (source: string, sourcePath: string, packageName: string): string[] =>
  new RegExp(`['"]${packageName}['"]`).test(source)
    ? [...listModuleImports(source, sourcePath, packageName), ...listCompiledImports(source, packageName)]
    : [];
