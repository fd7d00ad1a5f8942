import { Tokenizer } from "htmlparser2";
import type { Task } from "./time-slicing";

const CHARACTERS_PER_STEP = 8192;
/** ASP.NET writes the plus sign as an entity. */
const JSON_LD_TYPE_PATTERN = /application\/ld(?:\+|&#x2b;|&#43;)json/i;
const MAX_TYPE_LENGTH = 32;

export interface HtmlPage {
  /** The `lang` attribute of the root element. */
  languageTag: string | null;
  /** The source of each JSON-LD script. The last is cut short if the page is. */
  jsonLdBlocks: string[];
}

function ignoreToken() {}

/** Uses the tokenizer alone: the parser's element stack costs quadratic time on unclosed tags. */
export function* scanHtmlPage(html: string): Task<HtmlPage> {
  const page: HtmlPage = { languageTag: null, jsonLdBlocks: [] };
  let tagName = "";
  let attributeName = "";
  let attributeValue = "";
  let isJsonLd = false;
  let blockStart: number | null = null;

  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      onopentagname(start, end) {
        tagName = html.slice(start, end).toLowerCase();
        isJsonLd = false;
      },
      onattribname(start, end) {
        const isRelevant = tagName === "script" || tagName === "html";
        attributeName = isRelevant ? html.slice(start, end).toLowerCase() : "";
        attributeValue = "";
      },
      onattribdata(start, end) {
        if (attributeName !== "") attributeValue += html.slice(start, end);
      },
      onattribend() {
        if (tagName === "html" && attributeName === "lang") page.languageTag ??= attributeValue;
        if (tagName === "script" && attributeName === "type") {
          isJsonLd = JSON_LD_TYPE_PATTERN.test(attributeValue);
        }
      },
      onopentagend(end) {
        if (isJsonLd) blockStart = end + 1;
      },
      onclosetag(nameStart) {
        if (blockStart === null) return;
        page.jsonLdBlocks.push(html.slice(blockStart, nameStart - "</".length));
        blockStart = null;
        isJsonLd = false;
      },
      onattribentity: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
      ontext: ignoreToken,
      ontextentity: ignoreToken,
    },
  );
  // Most pages have their data in the head, so the rest is not tokenized.
  const lastTypeEnd = yield* findLastTypeEnd(html);
  for (let start = 0; start < html.length; start += CHARACTERS_PER_STEP) {
    if (start > lastTypeEnd && !isJsonLd) break;
    tokenizer.write(html.slice(start, start + CHARACTERS_PER_STEP));
    yield;
  }
  if (blockStart !== null) page.jsonLdBlocks.push(html.slice(blockStart));
  return page;
}

/** Returns an index past the last mention of the JSON-LD media type, or -1. */
function* findLastTypeEnd(html: string): Task<number> {
  for (let end = html.length; end > 0; end -= CHARACTERS_PER_STEP) {
    yield;
    const text = html.slice(Math.max(0, end - CHARACTERS_PER_STEP - MAX_TYPE_LENGTH), end);
    if (JSON_LD_TYPE_PATTERN.test(text)) return end + MAX_TYPE_LENGTH;
  }
  return -1;
}

/** Removes the comment or CDATA wrapper, and the final semicolon, that old templates add. */
export function unwrapJsonLdBlock(block: string): string {
  const source = block.trim();
  const [prefix] = /^(?:\/\/|\/\*|\*\/|<!--|<!\[CDATA\[|\s)*/.exec(source.slice(0, 32)) ?? [""];
  const [suffix] = /(?:\/\/|\/\*|\*\/|-->|\]\]>|[;\s])*$/.exec(source.slice(-32)) ?? [""];
  return source.slice(prefix.length, source.length - suffix.length);
}
