import {isPlainObject, mapValues} from 'es-toolkit';
import {XMLBuilder} from 'fast-xml-parser';

/** Keys are elements, `@attributes`, or `#` for the text. A null element is left out. */
export interface XmlNode {
  [name: string]: XmlValue;
}
type XmlValue = string | null | XmlNode | XmlValue[];

const NOT_IN_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  textNodeName: '#',
  suppressEmptyNode: true,
  format: true,
});

function cleaned(value: XmlValue): unknown {
  if (Array.isArray(value)) {
    return value.map(cleaned);
  }
  return isPlainObject(value)
    ? mapValues(value as XmlNode, cleaned)
    : value?.replace(NOT_IN_XML, ' ');
}

export function toXml(root: XmlNode): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(cleaned(root))}`;
}
