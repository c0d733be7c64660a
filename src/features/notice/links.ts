import { tokenize } from 'linkifyjs';

const WEB_OR_MAIL = /^(https?|mailto):/i;
/** "B.Tech" and "notes.zip" are valid domains too, so a bare name needs "www." or a path. */
const MEANT_AS_LINK = /^www\.|@|:\/\/|^[^./]{2,}\.[^/]+\/./i;

/** Splits a text into plain runs and links to the web or to an email address. */
export function splitAtLinks(text: string): { text: string; href?: string }[] {
  return tokenize(text).map((token) => {
    const run = token.toString();
    const href = token.toHref('https');
    const isLink = token.isLink && WEB_OR_MAIL.test(href) && MEANT_AS_LINK.test(run);
    return isLink ? { text: run, href } : { text: run };
  });
}
