import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { z } from 'zod';

const MODULE_NAME = 'store-billing';
const projectRoot = path.resolve(process.argv[2] ?? path.join(__dirname, '..'));

// Each schema extracts the module's class names from that platform's autolinking output.
const appleClassesSchema = z
  .object({ modules: z.array(z.object({ class: z.string() })) })
  .transform(({ modules }) => modules.map(module => module.class));
const androidClassesSchema = z
  .object({
    projects: z.array(z.object({ modules: z.array(z.object({ classifier: z.string() })) })),
  })
  .transform(({ projects }) =>
    projects.flatMap(project => project.modules).map(module => module.classifier),
  );
const autolinkingSchema = z.object({
  modules: z.array(z.looseObject({ packageName: z.string() })),
});

const PLATFORMS = [
  { name: 'apple', language: 'swift', extension: '.swift', classesSchema: appleClassesSchema },
  { name: 'android', language: 'kotlin', extension: '.kt', classesSchema: androidClassesSchema },
];

type Platform = (typeof PLATFORMS)[number];

interface SourceFile {
  relativePath: string;
  root: SgNode;
}

function parseSourceFiles({ language, extension }: Platform): SourceFile[] {
  const moduleDirectory = path.join(projectRoot, 'modules', MODULE_NAME);
  return readdirSync(moduleDirectory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith(extension))
    .map(relativePath => {
      const source = readFileSync(path.join(moduleDirectory, relativePath), 'utf8');
      return { relativePath, root: parse(language, source).root() };
    });
}

/** The parser wraps unexpected text in an ERROR node and inserts a missing token as an empty one. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}

function listSyntaxErrors({ relativePath, root }: SourceFile): string[] {
  return findErrorNodes(root).map(
    node => `${relativePath}:${node.range().start.line + 1}: syntax error`,
  );
}

/** Kotlin class names are qualified with their package, as autolinking lists them. */
function listDeclaredClasses({ root }: SourceFile): string[] {
  const packageNode = root.find({ rule: { kind: 'identifier', inside: { regex: '^package ' } } });
  const prefix = packageNode ? `${packageNode.text()}.` : '';
  return root
    .findAll({ rule: { kind: 'type_identifier', inside: { kind: 'class_declaration' } } })
    .map(nameNode => prefix + nameNode.text());
}

function listLinkedClasses({ name, classesSchema }: Platform): string[] {
  const cliPath = require.resolve('expo/bin/autolinking');
  const output = execFileSync(
    process.execPath,
    [cliPath, 'resolve', '--json', '--platform', name, '--project-root', projectRoot],
    { encoding: 'utf8' },
  );
  const { modules } = autolinkingSchema.parse(JSON.parse(output));
  const linkedModule = modules.find(module => module.packageName === MODULE_NAME);
  return linkedModule ? classesSchema.parse(linkedModule) : [];
}

function checkPlatform(platform: Platform): string[] {
  const sourceFiles = parseSourceFiles(platform);
  const syntaxErrors = sourceFiles.flatMap(listSyntaxErrors);
  if (syntaxErrors.length > 0) return syntaxErrors;

  const linkedClasses = listLinkedClasses(platform);
  if (linkedClasses.length === 0) return [`${platform.name}: autolinking finds no module class`];

  const declaredClasses = sourceFiles.flatMap(listDeclaredClasses);
  return linkedClasses
    .filter(className => !declaredClasses.includes(className))
    .map(className => `${platform.name}: no source file declares the linked class ${className}`);
}

registerDynamicLanguage({ kotlin, swift });
const errors = PLATFORMS.flatMap(checkPlatform);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${MODULE_NAME}: the Swift and Kotlin files parse, and both platforms autolink.`);
}
