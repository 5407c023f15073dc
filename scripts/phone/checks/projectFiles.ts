import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

interface XmlElement {
  tagName: string;
  attributes: Record<string, string | undefined>;
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** The paths under `directory`, at any depth, that end in `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith(suffix))
    .map(relativePath => path.join(directory, relativePath));
}

function readValidXml(filePath: string): string {
  const xml = readText(filePath);
  const result = XMLValidator.validate(xml);
  if (result !== true) {
    throw new Error(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }
  return xml;
}

/** Every element of an XML file, in document order. */
export function readXmlElements(filePath: string): XmlElement[] {
  const elements: XmlElement[] = [];
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    updateTag(tagName, _path, attributes) {
      elements.push({ tagName, attributes: { ...attributes } });
      return true;
    },
  }).parse(readValidXml(filePath));
  return elements;
}

export function readPlist<Content>(filePath: string): Content {
  return plist.parse(readValidXml(filePath)) as Content;
}
