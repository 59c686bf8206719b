import { formatMinutes, html, sumBy, translator } from '@keystand/shared';
import { messageCard, type Page } from '../../shared/page/frame';
import { MOST_STEPS } from './lobby-css';
import type { Lobby, Tile } from './lobby.service';

/** A token's width in half ems, at the most. */
const widthOf = ({ token }: Tile) =>
  Math.ceil(
    sumBy([...token], (character) => (/\d/.test(character) ? 1.3 : /[MW]/.test(character) ? 2.2 : 1.6)),
  );

const columnsFor = (tiles: Tile[], rows: number) => Math.min(MOST_STEPS, Math.ceil(tiles.length / rows) || 1);

/** The count of rows that makes a usual token largest on a screen twice as wide as it is high. */
function bestRows({ ready, coming }: Lobby) {
  const tiles = [...ready, ...coming];
  const halves = Math.max(3, sumBy(tiles, widthOf) / tiles.length);
  const sizeWith = (rows: number) =>
    Math.min(68 / rows, (2 * 176) / halves / (columnsFor(ready, rows) + columnsFor(coming, rows)));
  return Array.from({ length: MOST_STEPS - 1 }, (_, index) => index + 2).reduce((best, rows) =>
    sizeWith(rows) > sizeWith(best) ? rows : best,
  );
}

/** Anyone may see the screen, so it shows tokens alone, in the organisation's language. */
export function lobbyPage(lobby: Lobby): Page {
  const { name, pickupPoint, language } = lobby;
  const t = translator(language);
  const panel = (group: 'ready' | 'coming') => {
    const rows = bestRows(lobby);
    return html`<div class="card panel ${group} columns${columnsFor(lobby[group], rows)}">
      <h2 id="${group}">${t(`privateLinks.lobby.${group}`)}</h2>
      <ol class="rows${rows}" aria-labelledby="${group}">
        ${lobby[group].map(
          (tile) =>
            html`<li class="width${widthOf(tile)}">
              <b>${tile.token}</b> ${tile.minutes && html`<small>${formatMinutes(tile.minutes)}</small>`}
            </li>`,
        )}
      </ol>
    </div>`;
  };
  const venue = html`<div class="split">
    <h1 dir="auto">${name}</h1>
    <p class="muted">${pickupPoint && t('guest.pickup', { place: pickupPoint })}</p>
  </div>`;
  const body =
    lobby.ready.length + lobby.coming.length > 0
      ? { tokens: html`${panel('ready')}${panel('coming')}` }
      : { status: messageCard(t('privateLinks.lobby.empty'), t('privateLinks.lobby.emptyHint')) };
  return { language, title: name, live: true, sections: { venue, ...body } };
}
