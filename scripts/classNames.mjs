import { readdirSync, readFileSync } from 'node:fs';

import { parseSync, traverse } from '@babel/core';

const STYLED_DIRECTORIES = ['app', 'components', 'context', 'features'];
const CLASS_HOLDER_NAME = /class(name|es)$/i;

function holdsClasses({ node }) {
  const name = (node.name ?? node.id ?? node.key ?? node.left)?.name;
  return typeof name === 'string' && CLASS_HOLDER_NAME.test(name);
}

function listFileClassNames(filePath) {
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  const classNames = [];
  traverse(parseSync(readFileSync(filePath, 'utf8'), options), {
    'StringLiteral|TemplateElement'(path) {
      const isComparedValue = path.parentPath.isBinaryExpression();
      if (isComparedValue || !path.findParent(holdsClasses)) return;
      const text = path.node.value.cooked ?? path.node.value;
      classNames.push(...text.split(/\s+/).filter(Boolean));
    },
  });
  return classNames;
}

/** Returns every Tailwind class in a `className` or in a declaration named `…Classes`. */
export function listUsedClassNames() {
  const filePaths = STYLED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  ).filter((filePath) => /(?<!\.test)\.jsx?$/.test(filePath));
  return [...new Set(filePaths.flatMap(listFileClassNames))];
}
