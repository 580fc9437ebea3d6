import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { Dog } from '@crosspaws/domain/dogs/dog';
import { partitionDoses } from '@crosspaws/domain/health/dose-status';
import type { Vaccination } from '@crosspaws/domain/health/vaccination';
import { compact } from 'es-toolkit/array/compact';
import { escape } from 'es-toolkit/string/escape';
import { palettes } from '../../theme/tokens';
import { formatDogTraits } from '../dogs/dog-text';
import { formatCalendarDate } from '../i18n/format';
import { getCurrentLanguage, i18n } from '../i18n/i18n';
import { getDueBadge, type DueBadge } from './due-badge';

const { colors, tones } = palettes.light;

// The body has padding as well, because iOS ignores the margin of `@page`.
const CARD_STYLE = `
  @page { margin: 24px; }
  * { margin: 0; }
  body { padding: 24px; font: 14px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  h1 { color: ${colors.accent}; font-size: 15px; letter-spacing: 0.06em; text-transform: uppercase; }
  h2 { font-size: 34px; }
  table { width: 100%; margin: 24px 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 10px 16px 10px 0; border-bottom: 1px solid ${colors.separator}; text-align: left; }
  thead th { border-bottom: 2px solid ${colors.accent}; }
  thead th, td { white-space: nowrap; }
  thead, footer { color: ${colors.secondaryText}; font-size: 12px; }
  mark { padding: 4px 10px; border-radius: 12px; font-size: 12px; font-weight: 600; }
`;

interface VaccinationCard {
  dog: Dog;
  ownerName: string;
  doses: Vaccination[];
}

type PrintedBadge = Pick<DueBadge, 'label' | 'tone'>;

function buildTextElement(tagName: string, text: string): string {
  return `<${tagName}>${escape(text)}</${tagName}>`;
}

function buildBadgeHtml({ label, tone }: PrintedBadge): string {
  const { background, foreground } = tones[tone];
  return `<mark style="background: ${background}; color: ${foreground}">${escape(label)}</mark>`;
}

function buildRowHtml(
  { vaccine, givenAt, dueAt }: Vaccination,
  badge: PrintedBadge | null,
): string {
  return `<tr>
    ${buildTextElement('th', vaccine)}
    ${buildTextElement('td', formatCalendarDate(givenAt))}
    ${buildTextElement('td', dueAt ? formatCalendarDate(dueAt) : '–')}
    <td>${badge ? buildBadgeHtml(badge) : ''}</td>
  </tr>`;
}

/** The page loads no resource, so it also prints offline. */
export function buildVaccinationCardHtml(
  { dog, ownerName, doses }: VaccinationCard,
  now: number,
): string {
  const t = i18n.getFixedT(null, 'health');
  const { currentDoses, supersededDoses } = partitionDoses(doses);
  const supersededBadge: PrintedBadge = { label: t('pdf.superseded'), tone: 'neutral' };
  const rows = [
    ...currentDoses.map((dose) => buildRowHtml(dose, getDueBadge(dose.dueAt, now))),
    ...supersededDoses.map((dose) => buildRowHtml(dose, supersededBadge)),
  ];
  const headings = [
    t('vaccinationEditor.vaccine'),
    t('vaccinationEditor.givenAt'),
    t('pdf.dueAt'),
    t('pdf.status'),
  ];
  const details = compact([
    dog.birthDate && t('pdf.birthDate', { date: formatCalendarDate(dog.birthDate) }),
    t('pdf.owner', { name: ownerName }),
  ]);

  return `<!doctype html>
<html lang="${getCurrentLanguage()}">
  <head>
    <meta charset="utf-8">
    ${buildTextElement('title', `${t('card.title')}: ${dog.name}`)}
    <style>${CARD_STYLE}</style>
  </head>
  <body>
    ${buildTextElement('h1', t('card.title'))}
    ${buildTextElement('h2', dog.name)}
    ${buildTextElement('p', formatDogTraits(dog, now))}
    ${buildTextElement('p', details.join(' · '))}
    <table>
      <thead><tr>${headings.map((heading) => buildTextElement('th', heading)).join('')}</tr></thead>
      <tbody>${rows.join('')}</tbody>
    </table>
    ${buildTextElement('footer', t('pdf.footer', { date: formatCalendarDate(toCalendarDate(now)) }))}
  </body>
</html>`;
}
