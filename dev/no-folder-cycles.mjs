import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import ts from 'typescript';

/** The folder directly under `root` that holds a path, if any does. */
function folderOf(root, path) {
  const [folder] = relative(root, path).split(sep);
  return folder === '..' ? undefined : folder;
}

/** `@/` stands for the parent of `root`. */
function importedFolder(root, file, specifier) {
  if (specifier.startsWith('@/')) return folderOf(root, resolve(root, '..', specifier.slice(2)));
  return specifier.startsWith('.') ? folderOf(root, resolve(dirname(file), specifier)) : undefined;
}

/** For each folder under `root`, the others that it imports. */
function readGraph(root) {
  const graph = new Map();
  const names = readdirSync(root, { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  for (const file of names.map((name) => join(root, name))) {
    const from = folderOf(root, file);
    for (const { fileName } of ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles) {
      const to = importedFolder(root, file, fileName);
      if (to && to !== from) graph.set(from, new Set(graph.get(from)).add(to));
    }
  }
  return graph;
}

function shortestPath(graph, from, to) {
  const paths = new Map([[from, [from]]]);
  for (const [folder, path] of paths) {
    for (const next of graph.get(folder) ?? []) if (!paths.has(next)) paths.set(next, [...path, next]);
  }
  return paths.get(to);
}

/** Read once for each run of ESLint, so an editor's ESLint server needs a restart to see a cycle go. */
const graphs = {};

/**
 * An ESLint rule: the folders under `root` form no import cycle of any length. `import/no-cycle` looks only at
 * files, and skips imports of types.
 */
export const noFolderCycles = {
  meta: { schema: [{ type: 'string' }] },
  create(context) {
    const [root] = context.options;
    const graph = (graphs[root] ??= readGraph(root));
    const from = folderOf(root, context.filename);
    function checkImport({ source }) {
      const to = typeof source?.value === 'string' && importedFolder(root, context.filename, source.value);
      const wayBack = to && to !== from && shortestPath(graph, to, from);
      if (!wayBack) return;
      context.report({ node: source, message: `Imports run one way: ${[from, ...wayBack].join(' → ')}.` });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': checkImport,
    };
  },
};
