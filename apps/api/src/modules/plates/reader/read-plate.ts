import { foldPlate, type PlateReadings } from '@keystand/shared';
import { type Box, joined, overlap } from './boxes';
import { layoutsIn } from './layouts';
import { type Look, lookForPlates } from './looks';
import type { TextModels } from './models';
import type { Picture } from './picture';

/** The least with which the best reading is offered, another one is, and the best is filled in. */
const CONFIDENCE = { best: 0.002, other: 0.02, sure: 0.85 };
/** The odds that a place holds no plate, or none that its looks spell. */
const UNREAD = 0.005;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Gathers the looks at each place in the picture behind the one that reads most like a plate. */
function placesOf(looks: Look[]) {
  const places: { lead: Look; looks: Look[] }[] = [];
  for (const look of looks.toSorted((a, b) => b.odds - a.odds)) {
    const place = places.find(({ lead }) => overlap(lead.box, look.box));
    if (place) place.looks.push(look);
    else places.push({ lead: look, looks: [look] });
  }
  return places;
}

/** Each plate's share of the votes of the looks at one place. Spellings that look the same vote together. */
function votesOf(looks: Look[]) {
  const spellings = looks.flatMap((look) => look.spellings).sort((a, b) => b.odds - a.odds);
  const total = UNREAD + sum(spellings.map(({ odds }) => odds));
  const votes = new Map<string, { plate: string; share: number }>();
  for (const { plate, odds } of spellings) {
    const key = foldPlate(plate);
    const vote = votes.get(key) ?? { plate, share: 0 };
    votes.set(key, { ...vote, share: vote.share + odds / total });
  }
  return [...votes.values()];
}

/** The plate with a margin around it, level and inside the picture. */
function cropOf(text: Box, picture: Picture) {
  const plate = { ...text, width: text.width + text.height, height: 1.5 * text.height };
  const { x, y, width, height } = joined([plate], 0);
  const shareOf = (side: number, at: number) => Math.max(0, Math.min(1, at / side));
  const [left, top] = [shareOf(picture.width, x - width / 2), shareOf(picture.height, y - height / 2)];
  const [right, bottom] = [shareOf(picture.width, x + width / 2), shareOf(picture.height, y + height / 2)];
  return { left, top, width: right - left, height: bottom - top };
}

/** Reads the plate of the car in a picture. `country` is an ISO 3166-1 alpha-2 code. */
export async function readPlate(
  models: TextModels,
  picture: Picture,
  country: string | null,
): Promise<PlateReadings> {
  const layouts = layoutsIn(country);
  // Another car's plate takes confidence from the best one, as far as it rivals it in size and place.
  const places = placesOf(await lookForPlates(models, picture, layouts)).map((place) => ({
    ...place,
    weight: place.lead.odds * place.lead.prominence ** 3,
  }));
  const total = sum(places.map(({ weight }) => weight));
  const readings = places
    .flatMap(({ lead, looks, weight }) =>
      votesOf(looks).map(({ plate, share }) => ({
        plate,
        confidence: (share * weight) / total,
        box: lead.box,
      })),
    )
    .sort((a, b) => b.confidence - a.confidence)
    .filter(({ confidence }, rank) => confidence >= (rank === 0 ? CONFIDENCE.best : CONFIDENCE.other));
  const [best] = readings;
  return {
    readings: readings
      .slice(0, 3)
      .map(({ plate, confidence }) => ({ plate, confidence: Number(confidence.toFixed(3)) })),
    sure: layouts.isCountryKnown && (best?.confidence ?? 0) >= CONFIDENCE.sure,
    box: best ? cropOf(best.box, picture) : null,
  };
}
