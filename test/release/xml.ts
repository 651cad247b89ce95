// Reads an XML file strictly.

import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import { fromRoot } from './workspace';

/** Every element, in order. Throws if the file is not well formed. */
export function readElements(file: string): Element[] {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    const xml = parser.parseFromString(readFileSync(file, 'utf8'), 'text/xml');
    return [...xml.getElementsByTagName('*')];
  } catch (error) {
    throw new Error(`${fromRoot(file)}: ${String(error)}`, { cause: error });
  }
}
