import {
  noPosition,
  positionAt,
  readCoordinates,
  type PositionResult,
} from './position-coordinates';

// Links are read with patterns, because React Native's `URL` lacks most of the standard.
const SHORT_LINK =
  /^(?:https?:\/\/)?(?:www\.)?(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|apple\.co|(?:osm|openstreetmap)\.org\/go|bit\.ly|tinyurl\.com)\//i;
const MAP_LINK =
  /^(?:geo:|maps:|(?:https?:\/\/)?(?:[a-z]+\.)?(?:google(?:\.[a-z]{2,3}){1,2}|apple\.com|openstreetmap\.org|osm\.org)(?:[/?#]|$))/i;
/** A route has two ends, and its map is centred on neither. */
const DIRECTIONS = /\/maps\/dir\/[^?]|\/directions\?.*route=/i;

const DEGREES = '(-?\\d+(?:\\.\\d+)?)';
const GOOGLE_PIN = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, 'g');
const PIN_PARAMETERS = ['coordinate', 'q', 'query', 'destination', 'daddr', 'll'];
const VIEW_CENTRES = [
  `/@${DEGREES},${DEGREES}`,
  `[#&]map=[\\d.]+/${DEGREES}/${DEGREES}`,
  `[?&]center=${DEGREES},${DEGREES}`,
  `^geo:${DEGREES},${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));

function decode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

const parameter = (link: string, name: string) =>
  new RegExp(`[?&]${name}=([^&#]*)`).exec(link)?.[1];

const pairIn = (match: RegExpMatchArray | null | undefined) =>
  match ? positionAt({ lat: Number(match[1]), lon: Number(match[2]) }) : undefined;

/** Coordinates where a search could be, as in `q=loc:38.7,-9.1(Name)`. */
function searchedFor(text: string | undefined): PositionResult | undefined {
  const search = decode((text ?? '').replace(/\+/g, ' ')).replace(/^loc:|\(.*$/g, '');
  const result = readCoordinates(search);
  return result.ok ? result : undefined;
}

function pinOf(link: string): PositionResult | undefined {
  const [mlat, mlon] = [parameter(link, 'mlat'), parameter(link, 'mlon')];
  const searches = [
    mlat && mlon && `${mlat} ${mlon}`,
    /\/maps\/(?:place|search)\/([^/?]+)/.exec(link)?.[1],
    ...PIN_PARAMETERS.map((name) => parameter(link, name)),
  ];
  // Google lists places that were looked at before, and the chosen one last.
  return (
    pairIn([...decode(link).matchAll(GOOGLE_PIN)].pop()) ?? searches.map(searchedFor).find(Boolean)
  );
}

/** A link's pin if it has one, else the centre of its map. */
export function readMapLink(link: string): PositionResult {
  if (SHORT_LINK.test(link)) return noPosition('positionShortLink');
  if (!MAP_LINK.test(link)) return noPosition('positionUnreadable');
  if (DIRECTIONS.test(link)) return noPosition('positionAmbiguous');

  const found =
    pinOf(link) ?? VIEW_CENTRES.map((centre) => pairIn(centre.exec(decode(link)))).find(Boolean);
  // Android writes "geo:0,0?q=Name" for a place that it knows only by name.
  const isNowhere = found?.ok && found.point.lat === 0 && found.point.lon === 0;
  return !found || isNowhere ? noPosition('positionNotInLink') : found;
}
