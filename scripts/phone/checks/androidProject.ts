import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { name as componentName } from '../../../app.json';
import { LINK_SCHEME } from '../../../src/core/promptLink';
import { findFiles, readText, readXmlElements } from './projectFiles';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = 'java/com/cuefolio';

/** Returns each match of `pattern`, whose groups are a resource's type and name, as "type/name". */
function findResourceIds(filePaths: string[], pattern: RegExp): string[] {
  return filePaths.flatMap(filePath =>
    [...readText(filePath).matchAll(pattern)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  );
}

function getDefinedResourceIds(filePath: string): string[] {
  const { dir, name } = path.parse(filePath);
  const [type] = path.basename(dir).split('-');
  return type === 'values'
    ? readXmlElements(filePath).map(
        ({ tagName, attributes }) => `${tagName}/${attributes.name}`,
      )
    : [`${type}/${name}`];
}

function checkResources(mainDirectory: string): void {
  const xmlPaths = findFiles(mainDirectory, '.xml');
  // Throws for malformed XML.
  xmlPaths.forEach(readXmlElements);

  const definedIds = new Set([
    ...xmlPaths.flatMap(getDefinedResourceIds),
    ...findFiles(mainDirectory, '.png').flatMap(getDefinedResourceIds),
    ...findResourceIds(xmlPaths, /@\+(id)\/(\w+)/g),
  ]);
  const referencedIds = [
    ...findResourceIds(xmlPaths, /@(\w+)\/(\w+)/g),
    ...findResourceIds(findFiles(mainDirectory, '.kt'), /\bR\.(\w+)\.(\w+)/g),
  ];
  for (const id of referencedIds) {
    assert(definedIds.has(id), `The resource ${id} is not defined.`);
  }
}

function checkManifest(mainDirectory: string): void {
  const elements = readXmlElements(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  for (const { attributes } of elements) {
    const className = attributes['android:name'];
    if (className?.startsWith('.')) {
      const sourcePath = `${className.replaceAll('.', '/')}.kt`;
      assert(
        existsSync(path.join(mainDirectory, PACKAGE_DIRECTORY, sourcePath)),
        `The manifest's class ${className} has no source file.`,
      );
    }
  }
  assert(
    elements.some(
      ({ attributes }) => attributes['android:scheme'] === LINK_SCHEME,
    ),
    `The manifest does not register the scheme "${LINK_SCHEME}".`,
  );
}

export function checkAndroidProject(projectRoot: string): void {
  const mainDirectory = path.join(projectRoot, ANDROID_MAIN_DIRECTORY);
  checkResources(mainDirectory);
  checkManifest(mainDirectory);
  assert(
    readText(mainDirectory, PACKAGE_DIRECTORY, 'MainActivity.kt').includes(
      `"${componentName}"`,
    ),
    `MainActivity does not start the component "${componentName}".`,
  );
}
