import { joinLink, type SpaceCode } from '@pinweek/contract';
import escapeHtml from 'escape-html';
import { toString as drawQrCode } from 'qrcode';
import { t } from '../../../shared/i18n';
import { colors, spaceTones, tones } from '../../../shared/theme';
import { formatCode } from './formatCode';

/** The white border that the QR standard asks for, counted in the code's own squares. */
const QUIET_ZONE = 4;
const LONG_NAME = 24;

/**
 * Sizes are shares of the page's width, since each platform prints at a scale of its own.
 * Nothing relies on a background colour, which printing drops.
 */
const css = (accent: string) => `
  @page { margin: 0; }
  * { margin: 0; padding: 0; box-sizing: border-box; }
  body { font-family: system-ui, sans-serif; color: ${colors.text}; text-align: center; }
  main { height: 136vw; padding: 10vw 8vw 4vw; overflow: hidden; display: flex;
         flex-direction: column; align-items: center; justify-content: space-between; }
  .headline { margin-top: 1.5vw; font-size: 3.6vw; color: ${colors.muted}; }
  h1 { font-size: 8vw; line-height: 1.15; overflow-wrap: anywhere; }
  h1.long { font-size: 4.6vw; }
  h2 { margin-top: 3vw; padding: 1vw 4vw; border: 0.4vw solid; border-radius: 9vw;
       font-size: 4vw; color: ${accent}; }
  svg { flex: 0 1 72vw; min-height: 0; width: 72vw; }
  ol { display: flex; gap: 4vw; margin-bottom: 3vw; list-style-position: inside;
       font-size: 2.3vw; font-weight: 600; white-space: nowrap; }
  li::marker { color: ${accent}; }
  footer { width: 100%; padding-top: 3vw; border-top: 0.2vw solid ${colors.line};
           font-size: 2.4vw; color: ${colors.muted}; }
  .code { font-size: 6vw; font-weight: 700; letter-spacing: 0.8vw; color: ${colors.text}; }
`;

/** One A4 page that invites people into a space. */
export async function posterHtml(department: string, { space, code }: SpaceCode): Promise<string> {
  const nameClass = department.length > LONG_NAME ? 'long' : '';
  const qrCode = await drawQrCode(joinLink(code), { type: 'svg', margin: QUIET_ZONE });

  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <style>${css(tones[spaceTones[space]].color)}</style>
      </head>
      <body>
        <main>
          <header>
            <h1 dir="auto" class="${nameClass}">${escapeHtml(department)}</h1>
            <p class="headline">${t('department.poster.headline')}</p>
          </header>
          <h2>${t(`common.spaceInFull.${space}`)}</h2>
          ${qrCode}
          <ol>
            <li>${t('department.poster.install')}</li>
            <li>${t('department.poster.signIn')}</li>
            <li>${t('department.poster.scan')}</li>
          </ol>
          <footer>
            <p>${t('department.poster.orType')}</p>
            <p class="code">${formatCode(code)}</p>
          </footer>
        </main>
      </body>
    </html>`;
}
