import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { mapValues } from 'es-toolkit/object/mapValues';
import { escape } from 'es-toolkit/string/escape';
import type { MediaStore } from '../../services/media-store/media-store';
import { palettes } from '../../theme/tokens';
import { formatCalendarDate, formatTimeOfDay } from '../i18n/format';
import { getCurrentLanguage, i18n } from '../i18n/i18n';
import { formatLostDogTraits } from './report-text';

const PHONE_NUMBER_PATTERN = /^\+?(?:[\s().\p{Pd}/]*\p{Nd}){3,17}$/u;

// The page's ratio fits both A4 and US Letter. The photo takes the height that the text leaves.
const POSTER_STYLE = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  main { display: flex; flex-direction: column; gap: 14px; aspect-ratio: 1 / 1.27; padding: 5%; }
  h1 { padding: 8px; border-radius: 16px; background: ${palettes.light.colors.danger}; color: white; font-size: 96px; line-height: 1.15; text-transform: uppercase; }
  img { flex: 1 1 0; width: 100%; min-height: 0; object-fit: contain; }
  section { display: grid; gap: 8px; align-content: center; font-size: 20px; }
  h1 + section { flex: 1; gap: 16px; font-size: 22px; }
  h2 { font-size: 2.6em; line-height: 1.1; }
  p, strong { white-space: pre-line; }
  strong { font-size: 1.25em; }
  footer { padding-top: 12px; border-top: 4px solid ${palettes.light.colors.danger}; font-size: 20px; }
  address { color: ${palettes.light.colors.danger}; font-size: 56px; font-style: normal; font-weight: bold; }
`;

/** Plain text. A part that the poster omits is an empty string. */
export type PosterContent = Record<
  | 'heading'
  | 'photoUrl'
  | 'name'
  | 'traits'
  | 'lastSeen'
  | 'description'
  | 'callPrompt'
  | 'phoneNumber'
  | 'footer',
  string
>;

/** Removes the invisible direction marks around a number that was copied from a contact. */
export function normalizePhoneNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

export function isPhoneNumber(text: string): boolean {
  return PHONE_NUMBER_PATTERN.test(text.replace(/^\(/, ''));
}

/** Omits a photo outside `mediaStore`, which would disclose the sharer's IP address to its host. */
export function getPosterContent(
  report: LostReport,
  phoneNumber: string,
  mediaStore: Pick<MediaStore, 'parseUrl'>,
): PosterContent {
  const t = i18n.getFixedT(null, 'lost-dogs');
  const { name, photoUrl } = report.dog;
  const area = report.districtName;
  const date = formatCalendarDate(toCalendarDate(report.lastSeenAt));
  const time = formatTimeOfDay(report.lastSeenAt);

  return {
    heading: t('poster.heading'),
    photoUrl: photoUrl && mediaStore.parseUrl(photoUrl) ? photoUrl : '',
    name,
    traits: formatLostDogTraits(report.dog),
    lastSeen: area
      ? t('poster.lastSeenInArea', { area, date, time })
      : t('poster.lastSeen', { date, time }),
    description: report.description,
    callPrompt: phoneNumber && t('poster.call', { name }),
    phoneNumber,
    footer: t('poster.footer'),
  };
}

export function buildPosterHtml(content: PosterContent): string {
  const html = mapValues(content, (text) => escape(text));
  const photo = html.photoUrl && `<img src="${html.photoUrl}" alt="">`;

  return `<!doctype html>
<html lang="${getCurrentLanguage()}">
  <head>
    <meta charset="utf-8">
    <title>${html.heading}: ${html.name}</title>
    <style>${POSTER_STYLE}</style>
  </head>
  <body>
    <main>
      <h1>${html.heading}</h1>
      ${photo}
      <section>
        <hgroup><h2 dir="auto">${html.name}</h2><p dir="auto">${html.traits}</p></hgroup>
        <strong>${html.lastSeen}</strong>
        <p dir="auto">${html.description}</p>
      </section>
      <footer>
        <p>${html.callPrompt}</p>
        <address>${html.phoneNumber}</address>
        <p>${html.footer}</p>
      </footer>
    </main>
  </body>
</html>`;
}
