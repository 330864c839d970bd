type TagAttributes = {
  href: string | undefined;
  icon: string | undefined;
  /** The index after the tag. It is the length of `text` when the tag is cut off. */
  endIndex: number;
};

// One attribute. The groups are the name `href`, the name `icon`, and the opening quote or the unquoted value.
const ATTRIBUTE_PATTERN = /\s*(?:(href)(?=[\s=])|(icon)(?=[\s=])|[^\s<>=]*)\s*(?:=\s*(["']|[^\s>]*))?/iy;

/** Reads the attributes that start at `startIndex`, up to the end of their tag. Values are not entity-decoded. */
export function readTagAttributes(text: string, startIndex: number): TagAttributes {
  let href: string | undefined;
  let icon: string | undefined;
  let index = startIndex;
  while (index < text.length && text[index] !== '>' && text[index] !== '<') {
    ATTRIBUTE_PATTERN.lastIndex = index;
    const match = ATTRIBUTE_PATTERN.exec(text);
    let value = match?.[3];
    index = ATTRIBUTE_PATTERN.lastIndex;
    if (value === '"' || value === "'") {
      // Icons are most of a file's bytes, and indexOf passes over them far faster than an interpreted pattern.
      const quoteIndex = text.indexOf(value, index);
      if (quoteIndex === -1) {
        return { href, icon, endIndex: text.length };
      }
      value = text.slice(index, quoteIndex);
      index = quoteIndex + 1;
    }
    if (match?.[1] !== undefined) {
      href ??= value;
    } else if (match?.[2] !== undefined) {
      icon ??= value;
    }
  }
  return { href, icon, endIndex: text[index] === '>' ? index + 1 : index };
}
