// Picks the cited paragraphs out of a section of the federal regulations.

interface Citation {
  section: string;
  letter: string | null;
  numbers: { from: number; to: number } | null;
}

interface Paragraph {
  text: string;
  letter: string | null;
  number: number | null;
}

const CITATION =
  /^33 CFR (117\.\d+)(?:\(([a-z]+)\))?(?:\((\d+)\)(?:-\((\d+)\))?)?$/;

/** Reads "33 CFR 117.1041(a)(2)-(3)" and its shorter forms. */
export function parseCitation(citation: string): Citation {
  const [, section, letter = null, from, to] = CITATION.exec(citation) ?? [];
  if (!section) throw new Error(`"${citation}" is not a citation of part 117`);
  const numbers = from ? { from: Number(from), to: Number(to ?? from) } : null;
  return { section, letter, numbers };
}

/** After (z) come (aa), (bb) and so on. */
function letterAfter(letter: string | null): string {
  if (letter === null) return 'a';
  return letter.startsWith('z')
    ? 'a'.repeat(letter.length + 1)
    : String.fromCharCode(letter.charCodeAt(0) + 1).repeat(letter.length);
}

/** Labels are only text, and "(i)" may be a letter or a Roman numeral. */
function outline(texts: string[]): Paragraph[] {
  let letter: string | null = null;
  let number: number | null = null;
  return texts.map((text, index) => {
    const [, label = '', rangeEnd] =
      /^\((\w+)\)(?:\s*[-–—]\s*\((\w+)\))?/.exec(text) ?? [];
    const isNumeral =
      number !== null &&
      /^[ivx]+$/.test(label) &&
      (label !== letterAfter(letter) || texts[index + 1]?.startsWith('(ii)'));

    if (/^\d+$/.test(label)) number = Number(label);
    else if (/^[a-z]+$/.test(label) && !isNumeral) {
      letter = rangeEnd ?? label;
      number = null;
    }
    return { text, letter, number };
  });
}

/** The cited paragraphs under their lead-in, one per line. */
export function citedText(section: string[], citation: Citation): string {
  const { letter, numbers } = citation;
  // "(bb) Broward County. (1) Hillsboro…" is a heading and a paragraph in one.
  const paragraphs = outline(
    section.flatMap(text =>
      text.split(/(?<=^\([a-z]+\) [^(]{1,120}[.:]) (?=\(1\) )/)
    )
  ).filter(paragraph => letter === null || paragraph.letter === letter);

  const isCited = ({ number }: Paragraph): boolean =>
    !numbers || (!!number && number >= numbers.from && number <= numbers.to);
  if (!paragraphs.some(isCited)) {
    throw new Error(`Section ${citation.section} lacks the cited paragraph`);
  }
  return paragraphs
    .filter(paragraph => paragraph.number === null || isCited(paragraph))
    .map(({ text }) => text)
    .join('\n');
}
